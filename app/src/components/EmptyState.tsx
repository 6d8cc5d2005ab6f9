import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { space } from '../theme';
import { ArtDisc, type ArtProps } from './art/Art';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Detail, Text } from './Text';

export interface EmptyStateProps {
  art: ArtProps['picture'];
  title: string;
  text: string;
  action?: ButtonProps | undefined;
}

/** A picture, a title, a sentence and one button: for what is empty, failed, locked or just done. */
export function EmptyState({ art, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="gutter" justify="center" style={styles.frame}>
      <Column gap="sm" align="center">
        <Animated.View entering={art === 'success' ? ZoomIn.duration(350) : undefined} style={styles.picture}>
          <ArtDisc picture={art} size={132} />
        </Animated.View>
        <Text variant="title" centered>
          {title}
        </Text>
        <Detail variant="body" centered>
          {text}
        </Detail>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space.xl, paddingHorizontal: space.md },
  picture: { marginBottom: space.sm },
});
