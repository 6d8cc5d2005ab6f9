import type { Language } from '@furasira/contract/rules/accounts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useId } from 'react';
import { usePictureMode, usePreferences } from '../context/preferences';
import { useDevice } from '../device';
import { spokenForm } from '../i18n/speech/spoken-form';

/** A text as it is shown. One that is not in the app's language names its own. */
export type Spoken = string | { text: string; language?: Language | undefined };

const partsOf = (spoken: Spoken): Exclude<Spoken, string> =>
  typeof spoken === 'string' ? { text: spoken } : spoken;

// So that a screen which is leaving does not silence the one that has just arrived.
let lastSpeaker: string | undefined;

/** Says a text, with its amounts and figures in spoken form, and falls silent once its component is out of view. */
export function useSpeak(inView = true): (spoken: Spoken) => void {
  const { speech } = useDevice();
  const speaker = useId();

  useEffect(() => {
    if (!inView) return undefined;
    return () => {
      if (lastSpeaker === speaker) speech.hush();
    };
  }, [inView, speaker, speech]);

  return useCallback(
    (spoken) => {
      const { text, language = usePreferences.getState().language } = partsOf(spoken);
      lastSpeaker = speaker;
      speech.say(spokenForm(text, language, speech.voices()));
    },
    [speaker, speech],
  );
}

/** In picture mode, says the text unasked when it comes into view and whenever it changes. */
export function useReadAloud(spoken: Spoken | undefined, inView = true): void {
  const speak = useSpeak(inView);
  const pictureMode = usePictureMode();
  const { text, language } = partsOf(spoken ?? '');
  useEffect(() => {
    if (text && inView && pictureMode) speak({ text, language });
  }, [text, language, inView, pictureMode, speak]);
}

/** The same, for a text that is in view whenever its screen is. */
export function useAnnouncement(spoken: Spoken | undefined): void {
  useReadAloud(spoken, useIsFocused());
}
