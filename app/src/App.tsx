import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components/Toasts';
import { resumeSession } from './context/session';
import { DeviceContext, type Device } from './device';
import { RootNavigator } from './navigation/RootNavigator';
import { watchConnection } from './services/online';

export function App({ device, apiUrl }: { device: Device; apiUrl: string }): ReactNode {
  useEffect(() => {
    void resumeSession(device, apiUrl);
    return watchConnection();
  }, [device, apiUrl]);

  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <RootNavigator />
            <Toasts />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
