export interface PhoneNotice {
  id: string;
  kind: string;
  subjectId: string;
}

/** The phone's notification tray. */
export interface Notifier {
  /** Asks the user the first time, and says whether notifications may show. */
  allow: () => Promise<boolean>;
  /** Shows it now, or at `phoneTime` even if the app is closed by then. */
  show: (notice: PhoneNotice, words: { title: string; body: string }, phoneTime?: number) => Promise<void>;
  withdraw: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a way to stop listening. */
  onOpen: (open: (notice: PhoneNotice) => void) => () => void;
  clear: () => Promise<void>;
}
