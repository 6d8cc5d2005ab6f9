import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../context/preferences';
import { useShortScreen } from '../hooks/useShortScreen';
import { colors, radii, space } from '../theme';
import { Column, Row } from './Layout';
import { Detail, Text } from './Text';

interface Props {
  overline?: string | undefined;
  title: string;
  subtitle?: string | undefined;
  /** An explanation, hidden in picture mode. */
  detail?: string | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A headline for a dark ground: a hero, or a staff screen's header. */
export function Headline({ overline, title, subtitle, detail, leading, trailing }: Props): ReactNode {
  const { highlight } = useAccent();
  const short = useShortScreen();
  return (
    <Row gap={short ? 'md' : 'lg'}>
      {leading}
      <Column grow style={styles.words}>
        {overline ? (
          <Text variant="overline" color={highlight}>
            {overline}
          </Text>
        ) : null}
        <Text variant={short ? 'heading' : 'title'} color={colors.white}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color={colors.onDark}>
            {subtitle}
          </Text>
        ) : null}
        {detail ? <Detail color={colors.onDark}>{detail}</Detail> : null}
      </Column>
      {trailing}
    </Row>
  );
}

export function Hero({ children, ...headline }: Props & { children?: ReactNode }): ReactNode {
  return (
    <LinearGradient colors={useAccent().header} style={styles.hero}>
      <Headline {...headline} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md, paddingVertical: space.lg, paddingHorizontal: 18, borderRadius: radii.hero },
  words: { gap: 2 },
});
