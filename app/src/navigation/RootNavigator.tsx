import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useSession } from '../context/session';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { colors } from '../theme';
import { fontFiles } from '../theme/font-files';
import { AudienceStack } from './AudienceStack';
import { SignedIn } from './SignedIn';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function RootNavigator(): ReactNode {
  const { status, cache } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (status === 'starting' || !(fontsLoaded || fontError)) return <LaunchScreen />;

  return (
    <QueryClientProvider key={status} client={cache}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <BottomSheetModalProvider>
          {status === 'signedIn' ? <SignedIn /> : <AudienceStack audience="visitor" />}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
