import { LIMITS } from '@furasira/contract/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../index';

interface Props {
  value: string;
  onChange: (name: string) => void;
  /** The form was submitted, so a missing name is now an error. */
  required: boolean;
}

export function NameField({ value, onChange, required }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={t('auth.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      value={value}
      onChangeText={onChange}
      error={required && !value.trim() && t('auth.nameMissing')}
    />
  );
}
