import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useSearch } from '../../../services/search';
import { Microphone } from './Microphone';

/** The search bar with its microphone; in picture mode, the microphone alone. */
export function HomeSearch(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const search = useSearch();
  const [typed, setTyped] = useState('');

  function go(sentence: string): void {
    search.mutate(sentence, {
      onSuccess(destination) {
        setTyped('');
        navigator.navigate(destination);
      },
    });
  }

  if (usePictureMode()) return <Microphone look="glass" onHeard={go} />;
  return <SearchBar label={t('home.search')} value={typed} onChange={setTyped} onSubmit={() => go(typed)} trailing={<Microphone look="tint" onHeard={go} />} />;
}
