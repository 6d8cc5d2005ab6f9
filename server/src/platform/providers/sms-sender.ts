export interface SmsSender {
  /** `to` is in international form, such as +22370000001. */
  send: (message: { to: string; text: string }) => Promise<void>;
}
