import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  waiting: 'warning',
};

/** A sentence that must not be missed. `children` holds what to do about it. */
export function Notice({
  text,
  tone = 'waiting',
  icon,
  children,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}): ReactNode {
  const { text: ink, fill } = tones[tone];
  return (
    <Column style={[styles.notice, { backgroundColor: fill }]}>
      <Row role={tone === 'bad' ? 'alert' : 'status'}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={ink} />
        <Text variant="label" color={ink} grow>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: 14, borderRadius: radii.button },
});
