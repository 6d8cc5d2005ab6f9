import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccent, usePreferences } from '../context/preferences';
import { useNavigator } from '../hooks/navigation';
import { useShortScreen } from '../hooks/useShortScreen';
import type { Spoken } from '../hooks/useSpeak';
import { colors, radii, sizes, space } from '../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Row } from './Layout';
import { Speaker } from './Speaker';
import { Text } from './Text';

export function useInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The top of a screen, clear of the notch. A dark one has the role's colours and a rounded foot. */
export function HeaderFrame({ dark, children }: { dark: boolean; children: ReactNode }): ReactNode {
  const { header } = useAccent();
  const paddingTop = useSafeAreaInsets().top + (useShortScreen() ? space.xs : space.md);
  return (
    <LinearGradient
      colors={dark ? header : [colors.page, colors.page]}
      style={[styles.frame, dark && styles.dark, { paddingTop }]}
    >
      {useIsFocused() && <StatusBar style={dark ? 'light' : 'dark'} />}
      {children}
    </LinearGradient>
  );
}

export interface HeaderProps {
  title: string;
  /** What matters on this screen and what to do next, for the speaker button. */
  spoken?: Spoken | undefined;
  action?: Omit<IconButtonProps, 'look'> | undefined;
  /** Stays under the title while the page scrolls. On a staff screen it stands on the dark ground. */
  pinned?: ReactNode;
}

export function Header({ title, spoken, action, pinned }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const hasBack = !useInTabs() && navigator.canGoBack();
  const dark = usePreferences(({ role }) => role !== 'patient');
  const look = dark ? 'glass' : 'square';
  const side = [styles.side, (hasBack || action !== undefined || Boolean(spoken)) && styles.taken];

  return (
    <HeaderFrame dark={dark}>
      <Row gap="sm">
        <Row style={side}>
          {hasBack && (
            <IconButton
              look={look}
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => navigator.goBack()}
            />
          )}
        </Row>
        <Text
          variant="title"
          role="heading"
          color={dark ? colors.white : colors.navy}
          centered
          grow
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
        <Row gap="sm" style={side}>
          {action && <IconButton look={look} {...action} />}
          {spoken ? <Speaker look={look} text={spoken} /> : null}
        </Row>
      </Row>
      {pinned}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  dark: {
    marginBottom: space.xs,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  side: { minHeight: sizes.touch },
  taken: { minWidth: sizes.touch },
});
