import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  denied: boolean;
  recheck: () => void;
  /** Asks again, or opens the phone's settings once it no longer lets us ask. */
  allow: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, ask, read] = useCameraPermissions();
  useEffect(() => {
    const returning = AppState.addEventListener('change', () => void read());
    return () => returning.remove();
  }, [read]);
  return {
    denied: permission?.status === PermissionStatus.DENIED,
    recheck: () => void read(),
    allow: () => void (permission?.canAskAgain ? ask() : openSettings()),
  };
}
