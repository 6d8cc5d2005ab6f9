import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Device } from './device';
import { definePositionTask } from './services/position-task';

export function startApp(device: Device, apiUrl: string | undefined): void {
  if (!apiUrl) throw new Error('This build was made without EXPO_PUBLIC_API_URL');
  definePositionTask(device, apiUrl);
  registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
}
