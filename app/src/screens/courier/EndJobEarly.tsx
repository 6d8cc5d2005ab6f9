import type { DeliveryJob } from '@furasira/contract/routes/deliveries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { useJobStep } from '../../services/deliveries';
import { callPhone } from '../../utils/links';

const REASONS = {
  giveBack: { step: 'give-back', icon: 'return-up-back', confirm: 'deliveries.giveBack' },
  nobodyHome: { step: 'nobody-home', icon: 'home-outline', confirm: 'deliveries.takeBack' },
} as const;

/** A way out of a job other than the handover, with its question. */
export function EndJobEarly({ job, reason }: { job: DeliveryJob; reason: keyof typeof REASONS }): ReactNode {
  const { step, icon, confirm } = REASONS[reason];
  const { t } = useTranslation();
  const end = useJobStep(step);
  const explanation = reason === 'giveBack' && job.collected ? 'giveBackCollected' : reason;

  return (
    <ConfirmButton
      icon={icon}
      label={t(`deliveries.${reason}`)}
      question={t(`deliveries.${reason}Question`)}
      consequence={t(`deliveries.${explanation}Text`, { pharmacy: job.pharmacy.name })}
      yes={{ label: t(confirm), look: 'primary' }}
      busy={end.isPending}
      onConfirm={(onSuccess) => end.mutate({ params: { id: job.id } }, { onSuccess })}
    >
      {reason === 'nobodyHome' && (
        <Button
          look="soft"
          icon="call"
          label={t('common.call')}
          onPress={() => callPhone(job.address.phone)}
        />
      )}
    </ConfirmButton>
  );
}
