import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { choosePatient, useActivePatient, usePatients } from '../../context/active-patient';
import { useNavigator } from '../../hooks/navigation';
import { useNow } from '../../hooks/useNow';
import { Avatar, Button, Choice, Sheet } from '../index';
import { describePerson } from './describe-person';

export function PatientSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const patients = usePatients();
  const active = useActivePatient();

  return (
    <Sheet open={open} onClose={onClose} title={t('family.forWhom')} spoken={t('family.spokenForWhom')}>
      {patients.map((patient) => (
        <Choice
          key={patient.profileId}
          leading={<Avatar name={patient.name} />}
          title={patient.name}
          subtitle={describePerson(patient, now)}
          selected={patient.profileId === active.profileId}
          onSelect={() => {
            void choosePatient(patient.profileId);
            onClose();
          }}
        />
      ))}
      <Button
        look="link"
        icon="people-outline"
        label={t('family.manage')}
        onPress={() => {
          onClose();
          navigator.navigate('Family');
        }}
      />
    </Sheet>
  );
}
