import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../i18n/format';
import { parseTypedDate, toTypedDate } from '../utils/typed-date';
import { Field, type FieldProps } from './Field';

interface Props extends Pick<FieldProps, 'label' | 'error'> {
  /** YYYY-MM-DD, or undefined while what is typed is not a date. */
  value: string | undefined;
  onChange: (day: string | undefined) => void;
  /** The form was submitted, so a missing date is now an error. */
  required?: boolean;
}

/** Typing eight digits beats scrolling a calendar back fifty years. The date is spelled out underneath. */
export function DateField({ label, value, onChange, error, required = false }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value ? toTypedDate(value) : '');
  const [left, setLeft] = useState(false);
  const unreadable = !value && (required || (left && typed !== ''));

  return (
    <Field
      label={label}
      icon="calendar-outline"
      inputMode="numeric"
      placeholder={t('auth.datePattern')}
      value={typed}
      hint={value && formatDate(value)}
      error={unreadable ? t('auth.dateInvalid') : error}
      onChangeText={(text) => {
        setTyped(text);
        setLeft(false);
        onChange(parseTypedDate(text));
      }}
      onBlur={() => {
        setLeft(true);
        if (value) setTyped(toTypedDate(value));
      }}
    />
  );
}
