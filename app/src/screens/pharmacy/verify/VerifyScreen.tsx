import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListRow, Notice, RowsCard, Screen, Skeleton } from '../../../components';
import { PrescriptionBody } from '../../../components/consultations/PrescriptionBody';
import { doctorName } from '../../../components/slots/doctor-name';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { formatDate } from '../../../i18n/format';
import { errorCodeOf, errorMessage, isUnanswered } from '../../../services/api-error';
import { useVerifyPrescription } from '../../../services/consultations';
import { Verdict } from './Verdict';

function Unverified({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const text = errorMessage(error);
  if (errorCodeOf(error) === 'prescription_code_unknown') {
    return (
      <EmptyState
        art="search"
        title={t('consultations.unknownCodeTitle')}
        text={text}
        action={{ icon: 'scan', label: t('tabs.scan'), onPress: () => navigator.replace('Scan') }}
      />
    );
  }
  if (!isUnanswered(error)) return <Notice tone="bad" text={text} />;
  return (
    <EmptyState
      art="offline"
      title={t('common.loadFailed')}
      text={text}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Opening it is one scan: a retry repeats the same request, and gets the first answer. */
export function VerifyScreen({ route: { params }, navigation }: ScreenProps<'Verify'>): ReactNode {
  const { t } = useTranslation();
  const { mutate, data, error } = useVerifyPrescription();
  const fromOrder = 'orderId' in params;
  // Not `params` itself: a late camera frame hands the same code over in a new object.
  const shown = fromOrder ? params.orderId : params.code;
  useEffect(
    () => mutate({ body: fromOrder ? { orderId: shown } : { code: shown } }),
    [mutate, fromOrder, shown],
  );

  const title = t('consultations.verifyTitle');
  if (!data)
    return (
      <Screen title={title}>
        {error ? <Unverified error={error} onRetry={() => mutate({ body: params })} /> : <Skeleton />}
      </Screen>
    );

  const { status, patient } = data;
  const orderId = fromOrder ? null : data.orderId;
  return (
    <Screen
      title={title}
      dock={
        orderId ? (
          <Button
            icon="bag-handle"
            label={t('orders.openOrder')}
            onPress={() => navigation.replace('PharmacyOrder', { orderId })}
          />
        ) : (
          <Button icon="checkmark" label={t('orders.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <Verdict {...data} />
      {orderId && status === 'valid' && (
        <Notice tone="moving" icon="wallet" text={t('consultations.paidInApp')} />
      )}
      <RowsCard>
        <ListRow icon="person" title={patient.name} subtitle={t('common.years', { count: patient.age })} />
        <ListRow icon="medkit" title={doctorName(data.doctorName)} subtitle={formatDate(data.issuedAt)} />
      </RowsCard>
      <PrescriptionBody {...data} />
    </Screen>
  );
}
