import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Column, Icon, Row, Text, type IconName } from '../../components';
import { useShortScreen } from '../../hooks/useShortScreen';
import { colors, radii, space, tones, type Tone } from '../../theme';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  advice: string;
}

/** What a code turned out to be, readable at arm's length. */
export function ScanResult({ tone, icon, title, advice }: Props): ReactNode {
  const { text: ink, fill } = tones[tone];
  const short = useShortScreen();
  const Heading = short ? Row : Column;
  return (
    <Column role="alert" gap="sm" style={[styles.result, { backgroundColor: fill }]}>
      <Heading gap="sm" align="center" justify="center">
        <Animated.View
          entering={ZoomIn.duration(250)}
          style={[styles.seal, short && styles.smallSeal, { backgroundColor: ink }]}
        >
          <Icon name={icon} size={short ? 24 : 40} color={colors.white} />
        </Animated.View>
        <Text variant={short ? 'title' : 'display'} color={ink} centered style={styles.title}>
          {title}
        </Text>
      </Heading>
      <Text variant="strong" color={ink} centered>
        {advice}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  result: { padding: space.lg, borderRadius: radii.hero },
  seal: {
    width: 72,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  smallSeal: { width: 40 },
  title: { flexShrink: 1 },
});
