import { LIMITS } from '@furasira/contract/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/format';
import { Field } from '../index';

export function isSendable(message: string): boolean {
  return message.trim() !== '' && message.length <= LIMITS.textLength;
}

interface Props {
  label: string;
  value: string;
  onChange: (message: string) => void;
  required: boolean;
}

/** A text that is too long is flagged rather than cut, so that nothing pasted is lost. */
export function MessageField({ label, value, onChange, required }: Props): ReactNode {
  const { t } = useTranslation();
  const error =
    value.length > LIMITS.textLength
      ? t('complaints.tooLong', {
          length: formatNumber(value.length),
          limit: formatNumber(LIMITS.textLength),
        })
      : required && !value.trim() && t('complaints.textMissing');
  return <Field multiline label={label} value={value} onChangeText={onChange} error={error} />;
}
