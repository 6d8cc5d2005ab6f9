import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePictureMode } from '../context/preferences';
import { colors, sizes, type Tone } from '../theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { WithSpeaker } from './Speaker';
import { Detail, Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  /** A short fact, always shown. */
  subtitle?: string | undefined;
  /** An explanation, hidden in picture mode. */
  detail?: string | undefined;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: a picture, a photo or an avatar. */
  leading?: ReactNode;
}

export function spokenRow({ title, subtitle, detail }: RowContent): string {
  return [title, subtitle, detail].filter(Boolean).join('. ');
}

export function ListRow({
  trailing,
  onPress,
  ...content
}: RowContent & { trailing?: ReactNode; onPress?: () => void }): ReactNode {
  const { title, subtitle, detail, icon, tone, leading } = content;
  // In picture mode the speaker takes the chevron's place.
  const hasChevron = !usePictureMode() && onPress !== undefined;
  const row = (
    <Row style={styles.row}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column grow style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        {detail ? <Detail>{detail}</Detail> : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.faint} />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <WithSpeaker label={title} spoken={spokenRow(content)}>
      <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
        {row}
      </Touchable>
    </WithSpeaker>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touch }, words: { gap: 2 } });
