import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { Dock } from '../components/Dock';
import { useAccent, usePictureMode } from '../context/preferences';
import { colors, radii, shadows, space } from '../theme';
import type { RoleTabs } from './tabs';

export function TabBar({ state, navigation, tabs, raised }: BottomTabBarProps & RoleTabs): ReactNode {
  const { t } = useTranslation();
  const accent = useAccent();
  const pictureMode = usePictureMode();
  const open = (screen: string): void => navigation.navigate(screen);

  const buttons = tabs.map(({ screen, icon, label, Badge }) => {
    const current = state.routes[state.index]?.name === screen;
    const ink = current ? accent.strong : colors.faint;
    return (
      <View key={screen} style={styles.place}>
        <Touchable
          role="link"
          accessibilityState={{ selected: current }}
          label={t(`tabs.${label}`)}
          onPress={() => open(screen)}
          style={styles.tab}
        >
          <Icon name={current ? icon : `${icon}-outline`} size={pictureMode ? 32 : 24} color={ink} />
          {!pictureMode && (
            <Text variant="caption" color={ink} maxFontSizeMultiplier={1.1}>
              {t(`tabs.${label}`)}
            </Text>
          )}
        </Touchable>
        {Badge && <Badge />}
      </View>
    );
  });

  if (raised) {
    buttons.splice(
      tabs.length / 2,
      0,
      <Touchable
        key={raised.screen}
        label={t(`tabs.${raised.label}`)}
        onPress={() => open(raised.screen)}
        style={styles.raised}
      >
        <LinearGradient
          colors={accent.raised}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.disc}
        >
          <Icon name={raised.icon} size={28} color={accent.onAction} />
        </LinearGradient>
      </Touchable>,
    );
  }

  return (
    <Dock role="navigation" style={styles.bar}>
      {buttons}
    </Dock>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  place: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, minHeight: 52 },
  raised: {
    marginTop: -28,
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  disc: { width: 58, height: 58, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
