import type { DeliveryJob } from '@furasira/contract/routes/deliveries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../components';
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
  const [asking, setAsking] = useState(false);
  const explanation = reason === 'giveBack' && job.collected ? 'giveBackCollected' : reason;

  return (
    <>
      <Button look="link" icon={icon} label={t(`deliveries.${reason}`)} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t(`deliveries.${reason}Question`)}
        text={t(`deliveries.${explanation}Text`, { pharmacy: job.pharmacy.name })}
        confirm={{
          label: t(confirm),
          busy: end.isPending,
          onPress: () => end.mutate({ params: { id: job.id } }),
        }}
      >
        {reason === 'nobodyHome' && (
          <Button
            look="soft"
            icon="call"
            label={t('common.call')}
            onPress={() => callPhone(job.address.phone)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
