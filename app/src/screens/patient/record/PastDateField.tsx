import { dayOf } from '@furasira/contract/rules/time';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components';
import { useNow } from '../../../hooks/useNow';

export function hasCome(date: string, now: Date): boolean {
  return date <= dayOf(now);
}

export function PastDateField(field: Omit<ComponentProps<typeof DateField>, 'label' | 'error'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const ahead = field.value !== undefined && !hasCome(field.value, now);
  return <DateField label={t('records.date')} error={ahead && t('errors.record_date_ahead')} {...field} />;
}
