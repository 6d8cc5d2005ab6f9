import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAccent, usePictureMode } from '../context/preferences';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { ListRow, spokenRow, type RowContent } from './ListRow';
import { WithSpeaker } from './Speaker';
import { Touchable } from './Touchable';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Track({ on }: { on: boolean }): ReactNode {
  const { strong } = useAccent();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 20 : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: on ? strong : colors.faint }]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

/** A switch alone. With `children`, they are drawn in place of its track. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
  children,
}: Props & { label: string; children?: ReactNode }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      {children ?? <Track on={value} />}
    </Touchable>
  );
}

/** A whole row that switches. */
export function Toggle({ value, onChange, disabled, ...content }: Props & RowContent): ReactNode {
  const { icon, ...words } = content;
  // Picture mode's speaker takes the room of the icon's tile.
  const row =
    usePictureMode() && icon ? { ...words, leading: <Icon name={icon} color={colors.blue} /> } : content;
  return (
    <WithSpeaker label={content.title} spoken={spokenRow(content)}>
      <Switch label={content.title} value={value} onChange={onChange} disabled={disabled}>
        <ListRow {...row} trailing={<Track on={value} />} />
      </Switch>
    </WithSpeaker>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.white },
});
