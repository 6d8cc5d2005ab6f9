import { isPlausibleBirthDate } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '..';
import { useNow } from '../../hooks/useNow';

interface Props {
  /** Given undefined while what is typed is not a possible birth date. */
  onChange: (birthDate: string | undefined) => void;
  /** The form was submitted, so a missing date is now an error. */
  required: boolean;
}

export function BirthDateField({ onChange, required }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [typedDay, setTypedDay] = useState<string>();
  const isImpossible = (day: string | undefined): boolean =>
    day !== undefined && !isPlausibleBirthDate(day, now);

  return (
    <DateField
      label={t('auth.birthDate')}
      value={typedDay}
      onChange={(day) => {
        setTypedDay(day);
        onChange(isImpossible(day) ? undefined : day);
      }}
      required={required}
      error={isImpossible(typedDay) && t('errors.birth_date_invalid')}
    />
  );
}
