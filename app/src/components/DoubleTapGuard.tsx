import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Keeps the second half of a double tap on the screen before from landing on what appears under the finger. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setReady(false);
      };
    }, []),
  );
  return <View style={{ pointerEvents: ready ? 'auto' : 'none' }}>{children}</View>;
}
