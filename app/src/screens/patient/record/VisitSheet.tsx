import { dayOf } from '@furasira/contract/rules/time';
import type { VaccineVisit } from '@furasira/contract/rules/vaccines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Toggle } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useAddVaccines } from '../../../services/records';
import { protectionOf } from './item-words';
import { hasCome, PastDateField } from './PastDateField';

interface Props {
  profileId: string;
  visit: VaccineVisit;
  onClose: () => void;
}

function VisitForm({ profileId, visit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [offered] = useState(visit.missing);
  const [vaccineNames, setVaccineNames] = useState(offered);
  const [date, setDate] = useState<string | undefined>(dayOf(now));
  const [submitted, setSubmitted] = useState(false);
  const add = useAddVaccines();

  function save(): void {
    setSubmitted(true);
    if (date && hasCome(date, now))
      add.mutate({ params: { id: profileId }, body: { date, vaccineNames } }, { onSuccess: onClose });
  }

  return (
    <>
      {offered.map((dose) => (
        <Toggle
          key={dose}
          title={dose}
          detail={protectionOf(dose)}
          value={vaccineNames.includes(dose)}
          onChange={(on) =>
            setVaccineNames(on ? [...vaccineNames, dose] : vaccineNames.filter((name) => name !== dose))
          }
        />
      ))}
      <PastDateField value={date} onChange={setDate} required={submitted} />
      <Button
        icon="checkmark-circle"
        label={t('common.save')}
        disabled={vaccineNames.length === 0}
        busy={add.isPending}
        onPress={save}
      />
    </>
  );
}

/** Notes the doses of one visit together. */
export function VisitSheet({ open, ...form }: Props & { open: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={form.onClose}
      title={t('records.whichDoses')}
      spoken={t('records.spokenWhichDoses')}
    >
      <VisitForm {...form} />
    </Sheet>
  );
}
