export interface Speech {
  /** Stops whatever is being said, and says this. `voice` is a language tag such as fr-FR. */
  say: (text: string, voice: string) => void;
  hush: () => void;
}
