export interface Biometrics {
  /** The phone has a sensor, with a finger or face enrolled. */
  isAvailable: () => Promise<boolean>;
  /** Resolves to whether the person was recognised. */
  confirm: (words: { prompt: string; cancel: string }) => Promise<boolean>;
}
