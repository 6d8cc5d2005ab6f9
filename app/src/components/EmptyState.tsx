import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, ZoomIn } from 'react-native-reanimated';
import { useShortScreen } from '../hooks/useShortScreen';
import { colors, radii, space } from '../theme';
import { ArtDisc, type ArtProps } from './art/Art';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Detail, Text } from './Text';

export interface EmptyStateProps {
  art: ArtProps['picture'];
  title: string;
  text: string;
  /** Ripples around the picture: something is expected at any moment. */
  live?: boolean;
  action?: ButtonProps | undefined;
}

/** A picture, a title, a sentence and one button: for what is empty, failed, locked or just done. */
export function EmptyState({ art, title, text, live, action }: EmptyStateProps): ReactNode {
  const short = useShortScreen();
  return (
    <Column gap={short ? 'md' : 'gutter'} justify="center" style={[styles.frame, !short && styles.roomy]}>
      <Column gap="sm" align="center">
        <Animated.View entering={art === 'success' ? ZoomIn.duration(350) : undefined} style={styles.picture}>
          {live && <Animated.View style={motion.ripple} />}
          <ArtDisc picture={art} size={short ? 96 : 132} />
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

const motion = css.create({
  ripple: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.aqua,
    animationName: {
      from: { opacity: 0.35, transform: [{ scale: 0.95 }] },
      to: { opacity: 0, transform: [{ scale: 1.3 }] },
    },
    animationDuration: 1600,
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space.xs },
  roomy: { paddingVertical: space.xl, paddingHorizontal: space.md },
  picture: { marginBottom: space.sm },
});
