import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivePatient, usePatients } from '../../context/active-patient';
import { useNow } from '../../hooks/useNow';
import { Avatar, ListRow, RowsCard } from '../index';
import { describePerson } from './describe-person';
import { PatientSheet } from './PatientSheet';

/** Says whom this is for, and changes it. Someone with no relatives sees nothing. */
export function PatientPicker(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const patient = useActivePatient();
  const [choosing, setChoosing] = useState(false);
  if (usePatients().length === 1) return null;

  return (
    <>
      <RowsCard>
        <ListRow
          leading={<Avatar name={patient.name} />}
          title={t('family.for', { name: patient.name })}
          subtitle={describePerson(patient, now)}
          onPress={() => setChoosing(true)}
        />
      </RowsCard>
      <PatientSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
