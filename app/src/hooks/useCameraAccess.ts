import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  /** False until the phone has answered. */
  known: boolean;
  denied: boolean;
  recheck: () => void;
  /** Asks again, or opens the phone's settings once it no longer lets us ask. */
  allow: () => void;
}

export function useCameraAccess({ askAtOnce = false } = {}): CameraAccess {
  const [permission, ask, read] = useCameraPermissions({ request: askAtOnce });
  useEffect(() => {
    const returning = AppState.addEventListener('change', () => void read());
    return () => returning.remove();
  }, [read]);
  return {
    known: permission !== null,
    denied: permission?.status === PermissionStatus.DENIED,
    recheck: () => void read(),
    allow: () => void (permission?.canAskAgain ? ask() : openSettings()),
  };
}
