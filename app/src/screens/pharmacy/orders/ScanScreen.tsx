import { isPickupCode } from '@furasira/contract/rules/orders';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Notice, Pending, Screen, Text } from '../../../components';
import { OrderLines } from '../../../components/orders/OrderLines';
import type { ScreenProps } from '../../../hooks/navigation';
import { joinFacts } from '../../../i18n/format';
import { ApiError, errorMessage, isUnanswered } from '../../../services/api-error';
import { useHandOverAtCounter, usePharmacyOrder } from '../../../services/orders';
import { ScanResult } from '../ScanResult';
import { CodeCamera } from './CodeCamera';

function HandedOver({ orderId, onDone }: { orderId: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = usePharmacyOrder(orderId);
  const order = query.data;
  return (
    <Screen
      title={t('tabs.scan')}
      dock={<Button icon="checkmark" label={t('orders.done')} onPress={onDone} />}
    >
      <ScanResult
        tone="good"
        icon="checkmark"
        title={t('orders.codeAccepted')}
        advice={t('orders.handOverText')}
      />
      {order ? (
        <Card>
          <Text variant="heading">
            {joinFacts(t('orders.number', { number: order.number }), order.patientName)}
          </Text>
          <OrderLines lines={order.lines} />
        </Card>
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const handOver = useHandOverAtCounter();
  const [code, setCode] = useState('');
  const lastSeen = useRef<string>(undefined);

  function submit(given: string): void {
    if (isPickupCode(given)) handOver.mutate({ body: { code: given } });
    else if (given.trim()) navigation.replace('Verify', { code: given });
  }

  function onFrame(seen: string): void {
    if (seen === lastSeen.current) return;
    lastSeen.current = seen;
    setCode(seen);
    submit(seen);
  }

  if (handOver.data) return <HandedOver orderId={handOver.data.id} onDone={() => navigation.popToTop()} />;

  const { error } = handOver;
  const unreadyId = error instanceof ApiError ? error.details.orderId : undefined;
  return (
    <Screen
      title={t('tabs.scan')}
      dock={
        <>
          <Field
            label={t('orders.typeCode')}
            icon="keypad-outline"
            value={code}
            onChangeText={setCode}
            onSubmitEditing={() => submit(code)}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
          {code.trim() !== '' && (
            <Button
              icon="checkmark-circle"
              label={t(isUnanswered(error) ? 'common.retry' : 'orders.checkCode')}
              busy={handOver.isPending}
              onPress={() => submit(code)}
            />
          )}
        </>
      }
    >
      {error && (
        <Notice tone="bad" text={errorMessage(error)}>
          {typeof unreadyId === 'string' && (
            <Button
              compact
              look="outline"
              label={t('orders.openOrder')}
              onPress={() => navigation.replace('PharmacyOrder', { orderId: unreadyId })}
            />
          )}
        </Notice>
      )}
      <CodeCamera onCode={onFrame} />
    </Screen>
  );
}
