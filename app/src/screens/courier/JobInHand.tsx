import type { DeliveryJob } from '@furasira/contract/routes/deliveries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Headline, Notice, Row, Screen } from '../../components';
import { formatKm, spellOut } from '../../i18n/format';
import { useJobStep } from '../../services/deliveries';
import { EndJobEarly } from './EndJobEarly';
import { HandoverSheet, type HandOver } from './HandoverSheet';
import { NextStop } from './NextStop';
import { StopsMap } from './StopsMap';
import type { PositionSharing } from './usePositionSharing';

interface Props {
  job: DeliveryJob;
  sharing: PositionSharing;
  handOver: HandOver;
}

export function JobInHand({ job, sharing, handOver }: Props): ReactNode {
  const { id, number, collected, handoverLocked, pharmacy, address, district } = job;
  const { t } = useTranslation();
  const collect = useJobStep('collect');
  const [askingCode, setAskingCode] = useState(false);
  if (askingCode && handoverLocked) setAskingCode(false);

  function askCode(): void {
    handOver.reset();
    setAskingCode(true);
  }

  function onArrival(): ReactNode {
    if (!collected)
      return (
        <Button
          icon="bag-check"
          label={t('deliveries.collect')}
          busy={collect.isPending}
          onPress={() => collect.mutate({ params: { id } })}
        />
      );
    if (handoverLocked) return <Notice icon="lock-closed" text={t('deliveries.locked')} />;
    return <Button icon="keypad" label={t('deliveries.handOver')} onPress={askCode} />;
  }

  const atTheDoor = handoverLocked
    ? t('deliveries.locked')
    : t('deliveries.spokenDeliver', { district, landmark: address.landmark });
  return (
    <Screen
      title={t('deliveries.parcel', { number })}
      spoken={
        collected
          ? atTheDoor
          : t('deliveries.spokenCollect', { pharmacy: pharmacy.name, number: spellOut(String(number)) })
      }
      pinned={
        <Headline
          title={collected ? t('deliveries.goToDoor', { district }) : t('deliveries.goToPharmacy')}
          subtitle={t(collected ? 'deliveries.rideOf' : 'deliveries.thenTo', {
            district,
            distance: formatKm(job.distanceKm),
          })}
        />
      }
    >
      <NextStop stop={collected ? address : pharmacy}>{onArrival()}</NextStop>
      {sharing.refused && (
        <Notice text={t('deliveries.notSharing')}>
          <Button
            compact
            look="outline"
            icon="locate"
            label={t('deliveries.allowLocation')}
            onPress={() => void sharing.askAgain()}
          />
        </Notice>
      )}
      <StopsMap
        markers={[
          { ...pharmacy, id: 'pharmacy', kind: 'pharmacy', label: pharmacy.name, selected: !collected },
          { ...address, id: 'home', kind: 'home', label: district, selected: collected },
        ]}
      />
      <Row wrap gap="none" justify="center">
        {collected && <EndJobEarly job={job} reason="nobodyHome" />}
        <EndJobEarly job={job} reason="giveBack" />
      </Row>
      <HandoverSheet
        open={askingCode}
        onClose={() => setAskingCode(false)}
        orderId={id}
        handOver={handOver}
      />
    </Screen>
  );
}
