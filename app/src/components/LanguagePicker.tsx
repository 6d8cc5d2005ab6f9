import type { Language } from '@furasira/contract/rules/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../context/preferences';
import { Segmented } from './Segmented';

// Each language under its own name, whichever one is showing.
const LANGUAGE_OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'bm', label: 'Bamanankan' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePicker({
  capsule,
  onChange,
}: {
  capsule?: boolean;
  onChange?: (language: Language) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('auth.language')}
      options={LANGUAGE_OPTIONS}
      capsule={capsule}
      value={usePreferences(({ language }) => language)}
      onChange={(language) => {
        usePreferences.setState({ language });
        onChange?.(language);
      }}
    />
  );
}
