import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { useOpenSearch } from './useOpenSearch';
import { VoiceSearch } from './VoiceSearch';

export function HomeSearch(): ReactNode {
  const { t } = useTranslation();
  const search = useOpenSearch();
  const short = useShortScreen();
  const [typed, setTyped] = useState('');
  return (
    <SearchBar
      label={t('home.search')}
      placeholder={short ? t('home.searchShort') : undefined}
      value={typed}
      onChange={setTyped}
      onSubmit={() => search(typed, () => setTyped(''))}
      trailing={<VoiceSearch look="tint" />}
    />
  );
}
