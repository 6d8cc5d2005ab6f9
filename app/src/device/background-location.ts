export interface BackgroundLocation {
  stop: () => Promise<void>;
}
