import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ArtDisc, Card, Column, Text } from '../../../components';
import type { ArtProps } from '../../../components/art/Art';
import { space } from '../../../theme';

interface Props {
  picture: ArtProps['picture'];
  title: string;
  fact: string;
  onPress: () => void;
}

/** Two to a row. */
export function ShopTile({ picture, title, fact, onPress }: Props): ReactNode {
  return (
    <Card label={`${title}, ${fact}`} onPress={onPress} style={styles.tile}>
      <ArtDisc picture={picture} size={52} />
      <Column gap="none">
        <Text variant="heading">{title}</Text>
        <Text variant="small">{fact}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, justifyContent: 'flex-start', gap: space.sm, padding: 14 },
});
