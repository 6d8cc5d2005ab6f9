import type { Practice } from '@furasira/contract/routes/slots';
import { LIMITS } from '@furasira/contract/rules/limits';
import { SPECIALTIES_BY_ROLE } from '@furasira/contract/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  Field,
  Headline,
  IconButton,
  Row,
  SectionLabel,
  Sheet,
  Toggle,
} from '../../../components';
import { usePractice, useUpdatePractice } from '../../../services/slots';
import { usePractitionerRole } from './usePractitionerRole';

function PracticeForm({ saved, onSaved }: { saved: Practice; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const role = usePractitionerRole();
  const update = useUpdatePractice();
  const [specialty, setSpecialty] = useState(saved.specialty);
  const [place, setPlace] = useState(saved.place);
  const [homeVisits, setHomeVisits] = useState(saved.homeVisits);

  return (
    <>
      <SectionLabel text={t('slots.specialty')} />
      <Row wrap gap="sm">
        {SPECIALTIES_BY_ROLE[role].map((choice) => (
          <Chip
            key={choice}
            label={t(`slots.${choice}`)}
            selected={choice === specialty}
            onPress={() => setSpecialty(choice)}
          />
        ))}
      </Row>
      <Field
        label={t('slots.place')}
        icon="location-outline"
        hint={t('slots.placeHint')}
        error={!place.trim() && t('slots.placeMissing')}
        maxLength={LIMITS.nameLength}
        value={place}
        onChangeText={setPlace}
      />
      {role === 'provider' && (
        <Toggle icon="home" title={t('slots.homeVisits')} value={homeVisits} onChange={setHomeVisits} />
      )}
      <Button
        icon="checkmark-circle"
        label={t('common.save')}
        disabled={!place.trim()}
        busy={update.isPending}
        onPress={() => update.mutate({ body: { specialty, place, homeVisits } }, { onSuccess: onSaved })}
      />
    </>
  );
}

/** How patients see this practitioner, and the way to change it. */
export function PracticeHeadline(): ReactNode {
  const { t } = useTranslation();
  const practice = usePractice().data;
  const [editing, setEditing] = useState(false);
  if (!practice) return null;

  return (
    <>
      <Headline
        title={t(`slots.${practice.specialty}`)}
        subtitle={practice.place}
        trailing={
          <IconButton
            look="glass"
            icon="create-outline"
            label={t('slots.practice')}
            onPress={() => setEditing(true)}
          />
        }
      />
      <Sheet open={editing} onClose={() => setEditing(false)} title={t('slots.practice')}>
        <PracticeForm saved={practice} onSaved={() => setEditing(false)} />
      </Sheet>
    </>
  );
}
