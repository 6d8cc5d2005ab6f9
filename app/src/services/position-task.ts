import type { Device } from '../device';

export function definePositionTask(_device: Device, _apiUrl: string): void {}
