import type { Utterance } from '../i18n/speech/spoken-form';

export interface Speech {
  /** The language tags of the voices that the phone has reported so far. */
  voices: () => readonly string[];
  /** Stops whatever is being said, and says this. */
  say: (utterance: Utterance) => void;
  hush: () => void;
  /** False when the phone has no recogniser, or the microphone was denied. */
  canListen: () => Promise<boolean>;
  /** One sentence. Undefined when nothing was understood, or the microphone was refused. */
  listen: (language: string, signal: AbortSignal) => Promise<string | undefined>;
}
