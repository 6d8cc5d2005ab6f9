import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { colors, radii, sizes, space } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={motion.pulse}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.picture} />
            <Column gap="sm" grow>
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const motion = css.create({
  pulse: {
    gap: space.md,
    animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
    animationDuration: 700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  picture: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  line: { height: 14, width: '80%', borderRadius: radii.round, backgroundColor: colors.border },
  short: { width: '45%' },
});
