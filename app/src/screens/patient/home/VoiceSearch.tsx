import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Sheet } from '../../../components';
import { useDevice } from '../../../device';
import { showToast } from '../../../utils/toast';
import { useOpenSearch } from './useOpenSearch';

export function VoiceSearch({ look }: { look: 'glass' | 'tint' }): ReactNode {
  const { t, i18n } = useTranslation();
  const { speech } = useDevice();
  const search = useOpenSearch();
  const [available, setAvailable] = useState(false);
  const [listening, setListening] = useState<AbortController>();

  useEffect(() => {
    if (!listening) void speech.canListen().then(setAvailable);
  }, [speech, listening]);

  async function listen(): Promise<void> {
    const attempt = new AbortController();
    setListening(attempt);
    speech.hush();
    // No phone recognises Bambara, and names of medicines and people are spelled in French.
    const sentence = await speech
      .listen(i18n.language === 'en' ? 'en-GB' : 'fr-FR', attempt.signal)
      .finally(() => setListening(undefined));
    if (attempt.signal.aborted) return;
    if (sentence) search(sentence);
    else showToast(t('home.notHeard'), 'moving');
  }

  return (
    <>
      {available && (
        <IconButton look={look} icon="mic" label={t('home.speak')} onPress={() => void listen()} />
      )}
      <Sheet open={listening !== undefined} onClose={() => listening?.abort()} title={t('home.speak')}>
        <EmptyState live art="voice" title={t('home.listening')} text={t('home.sayWhat')} />
      </Sheet>
    </>
  );
}
