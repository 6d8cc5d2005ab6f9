import type { Medicine } from '@furasira/contract/routes/catalogue';
import { LIMITS } from '@furasira/contract/rules/limits';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../hooks/useDebounced';
import { useMedicineSearch } from '../../services/catalogue';
import type { FieldProps } from '../Field';
import { Column, Field, ListRow, RowsCard } from '../index';
import { FormPicture } from './FormPicture';

const SUGGESTIONS = 3;
const SHORTEST_SEARCH = 2;

interface Props extends Pick<FieldProps, 'error' | 'autoFocus'> {
  label?: string;
  value: string;
  onChangeText: (name: string) => void;
  onPick: (medicine: Medicine) => void;
}

/** Takes any name, and suggests the catalogue's while it is being typed. */
export function MedicineNameField({ label, value, onChangeText, onPick, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const suggesting = typing && value.trim().length >= SHORTEST_SEARCH;
  const { data: found = [] } = useMedicineSearch(useDebounced(suggesting ? value.trim() : ''));

  return (
    <Column gap="sm">
      <Field
        label={label ?? t('catalogue.medicine')}
        value={value}
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        onChangeText={(name) => {
          setTyping(true);
          onChangeText(name);
        }}
        {...field}
      />
      {suggesting && found.length > 0 && (
        <RowsCard>
          {found.slice(0, SUGGESTIONS).map((medicine) => (
            <ListRow
              key={medicine.id}
              leading={<FormPicture form={medicine.form} size={40} />}
              title={medicineTitle(medicine)}
              subtitle={t(`catalogue.form_${medicine.form}`)}
              onPress={() => {
                setTyping(false);
                onPick(medicine);
              }}
            />
          ))}
        </RowsCard>
      )}
    </Column>
  );
}
