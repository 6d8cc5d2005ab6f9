import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { usePictureMode, usePreferences } from '../context/preferences';
import { useDevice } from '../device';
import { spokenForm } from '../i18n/speech/spoken-form';

/** Says a text as it is shown. Amounts and figures are put into spoken form here. */
export function useSpeak(): (text: string) => void {
  const { speech } = useDevice();
  return useCallback(
    (text) => speech.say(spokenForm(text, usePreferences.getState().language, speech.voices())),
    [speech],
  );
}

/** In picture mode, says the text unasked when its screen comes into view and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  const speak = useSpeak();
  const focused = useIsFocused();
  const pictureMode = usePictureMode();
  useEffect(() => {
    if (text && focused && pictureMode) speak(text);
  }, [text, focused, pictureMode, speak]);
}
