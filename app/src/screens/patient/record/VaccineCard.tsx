import type { RecordItem } from '@furasira/contract/routes/records';
import { vaccineCard, type VaccineVisit } from '@furasira/contract/rules/vaccines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Detail, Hero, ListRow, RowsCard, type PillProps } from '../../../components';
import { recordDrawings } from '../../../components/art/records';
import type { Patient } from '../../../context/active-patient';
import { useNow } from '../../../hooks/useNow';
import { formatDate, joinFacts } from '../../../i18n/format';
import { ageOfVisit } from './item-words';
import { VisitSheet } from './VisitSheet';

const LOOKS: Record<VaccineVisit['status'], Omit<PillProps, 'label'>> = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  due: { icon: 'alert-circle', tone: 'waiting' },
  ahead: { icon: 'calendar', tone: 'neutral' },
};

function VisitRow({ profileId, visit }: { profileId: string; visit: VaccineVisit }): ReactNode {
  const { t } = useTranslation();
  const [noting, setNoting] = useState(false);
  const done = visit.status === 'done';
  return (
    <>
      <ListRow
        {...LOOKS[visit.status]}
        title={joinFacts(ageOfVisit(visit), t(`records.visit_${visit.status}`))}
        subtitle={done ? undefined : formatDate(visit.dueOn)}
        detail={(done ? visit.doses : visit.missing).join(', ')}
        onPress={done ? undefined : () => setNoting(true)}
      />
      <VisitSheet open={noting} onClose={() => setNoting(false)} profileId={profileId} visit={visit} />
    </>
  );
}

/** What a young child has had, and what comes next. */
export function VaccineCard({ child, given }: { child: Patient; given: RecordItem[] }): ReactNode {
  const { t } = useTranslation();
  const names = given.flatMap(({ vaccineName }) => vaccineName ?? []);
  const visits = vaccineCard(child.birthDate, names, useNow());
  const total = visits.flatMap(({ doses }) => doses).length;
  const done = total - visits.flatMap(({ missing }) => missing).length;
  const next = visits.find(({ status }) => status !== 'done');
  const nextStep =
    next &&
    t(next.status === 'due' ? 'records.dueVisit' : 'records.nextVisit', {
      age: ageOfVisit(next),
      date: formatDate(next.dueOn),
    });

  return (
    <>
      <Hero
        leading={<ArtDisc picture={recordDrawings.vaccine} size={64} />}
        overline={t('records.vaccineCard')}
        title={t('records.dosesDone', { done, total })}
        subtitle={nextStep ?? t('records.cardComplete')}
      />
      <RowsCard>
        {visits.map((visit) => (
          <VisitRow key={visit.dueOn} profileId={child.profileId} visit={visit} />
        ))}
      </RowsCard>
      <Detail centered>{t('records.cardAdvice')}</Detail>
    </>
  );
}
