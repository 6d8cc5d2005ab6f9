import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components';
import { useOpenSearch } from './useOpenSearch';
import { VoiceSearch } from './VoiceSearch';

export function HomeSearch(): ReactNode {
  const { t } = useTranslation();
  const search = useOpenSearch();
  const [typed, setTyped] = useState('');
  return (
    <SearchBar
      label={t('home.search')}
      value={typed}
      onChange={setTyped}
      onSubmit={() => search(typed, () => setTyped(''))}
      trailing={<VoiceSearch look="tint" />}
    />
  );
}
