import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../theme';
import { Text } from './Text';

const TONES: Tone[] = ['waiting', 'moving', 'good', 'violet', 'orange'];

export function Avatar({ name, size = sizes.touch }: { name: string; size?: number }): ReactNode {
  const letterSum = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { text, fill } = tones[TONES[letterSum % TONES.length] ?? 'brand'];
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([letter]) => letter);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text variant={size > sizes.button ? 'display' : 'heading'} color={text} allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
