import { LIMITS } from '@furasira/contract/rules/limits';
import { fold } from '@furasira/contract/rules/text';
import { DOSE_NAMES } from '@furasira/contract/rules/vaccines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Field, Row } from '../../../../components';
import { protectionOf } from '../item-words';

const MOST_SUGGESTIONS = 11;

interface Props {
  value: string;
  onChange: (name: string) => void;
  missing: boolean;
}

/** Any name can be typed. Those of Mali's schedule are offered, by name or by disease. */
export function VaccineNameField({ value, onChange, missing }: Props): ReactNode {
  const { t } = useTranslation();
  const suggestions = DOSE_NAMES.filter(
    (dose) => dose !== value && fold(`${dose} ${protectionOf(dose)}`).includes(fold(value)),
  ).slice(0, MOST_SUGGESTIONS);

  return (
    <>
      <Field
        label={t('records.vaccineName')}
        placeholder={t('records.example_vaccine')}
        maxLength={LIMITS.nameLength}
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        hint={protectionOf(value)}
        error={missing && t('records.vaccineMissing')}
      />
      {suggestions.length > 0 && (
        <Row wrap gap="sm">
          {suggestions.map((dose) => (
            <Chip key={dose} label={dose} onPress={() => onChange(dose)} />
          ))}
        </Row>
      )}
    </>
  );
}
