export interface Notifier {
  clear: () => Promise<void>;
}
