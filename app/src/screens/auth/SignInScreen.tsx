import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Art,
  ArtDisc,
  Button,
  Column,
  Detail,
  EmergencyBanner,
  Row,
  RowsCard,
  Speaker,
  Text,
  Toggle,
} from '../../components';
import { LanguagePicker } from '../../components/LanguagePicker';
import { usePictureMode, usePreferences } from '../../context/preferences';
import type { ScreenProps } from '../../hooks/navigation';
import { useShortScreen } from '../../hooks/useShortScreen';
import { useSpeak } from '../../hooks/useSpeak';
import { colors, space } from '../../theme';
import { IdentifierCard } from './IdentifierCard';

// Room for the button under the field.
const KEYBOARD_CLEARANCE = 110;

/** On a small phone it takes one line, which keeps the picture mode switch in sight. */
function Brand({ spoken }: { spoken: string }): ReactNode {
  const { t } = useTranslation();
  if (useShortScreen()) {
    return (
      <Row>
        <Art picture="logo" size={48} />
        <Text variant="display" role="heading" grow>
          Furasira
        </Text>
        <Speaker text={spoken} />
      </Row>
    );
  }
  return (
    <Column gap="xs" align="center" justify="center" style={styles.brand}>
      <Art picture="logo" size={76} />
      <Text variant="display" role="heading" style={styles.name}>
        Furasira
      </Text>
      <Detail variant="body" centered style={styles.tagline}>
        {t('auth.tagline')}
      </Detail>
      <Column style={styles.speaker}>
        <Speaker text={spoken} />
      </Column>
    </Column>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const speak = useSpeak(useIsFocused());
  const [firstLaunch] = useState(() => !usePreferences.getState().launchedBefore);
  const welcome = t('auth.spokenSignIn');

  // Someone who does not read cannot find picture mode unless it is offered aloud, in the language they pick.
  useEffect(() => {
    if (!firstLaunch) return;
    usePreferences.setState({ launchedBefore: true });
    speak(welcome);
  }, [firstLaunch, speak, welcome]);

  return (
    <LinearGradient
      colors={[colors.paleAqua, colors.page]}
      locations={[0, 0.55]}
      style={[styles.screen, { paddingTop: top }]}
    >
      <StatusBar style="dark" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}
      >
        <LanguagePicker capsule />
        <Brand spoken={welcome} />
        <IdentifierCard onSent={(identifier) => navigation.navigate('Code', { identifier })} />
        <RowsCard>
          <Toggle
            leading={<ArtDisc picture="voice" size={48} />}
            title={t('common.pictureMode')}
            value={usePictureMode()}
            onChange={(pictureMode) => usePreferences.setState({ pictureMode })}
          />
        </RowsCard>
        <Column gap="xs">
          <Button
            look="link"
            icon="book-outline"
            label={t('auth.sheets')}
            onPress={() => navigation.navigate('SheetIndex')}
          />
          <EmergencyBanner />
        </Column>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, paddingTop: space.md, paddingHorizontal: space.gutter },
  brand: { flexGrow: 1, paddingVertical: space.sm },
  name: { fontSize: 34, lineHeight: 42 },
  tagline: { maxWidth: 280 },
  speaker: { position: 'absolute', top: space.xs, right: 0 },
});
