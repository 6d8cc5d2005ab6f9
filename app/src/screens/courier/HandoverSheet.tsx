import { HANDOVER_CODE_LENGTH } from '@furasira/contract/rules/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeInput, Detail, Sheet } from '../../components';
import { errorMessage, isUnanswered } from '../../services/api-error';
import type { useHandOver } from '../../services/deliveries';

export type HandOver = ReturnType<typeof useHandOver>;

interface Props {
  open: boolean;
  onClose: () => void;
  orderId: string;
  handOver: HandOver;
}

export function HandoverSheet({ orderId, handOver, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function submit(digits: string): void {
    handOver.mutate(
      { params: { id: orderId }, body: { code: digits } },
      { onError: (error) => setCode(isUnanswered(error) ? digits : '') },
    );
  }

  return (
    <Sheet title={t('orders.handoverCode')} spoken={t('deliveries.askCode')} {...sheet}>
      <Detail variant="body">{t('deliveries.askCode')}</Detail>
      <CodeInput
        label={t('orders.handoverCode')}
        length={HANDOVER_CODE_LENGTH}
        value={code}
        onChange={setCode}
        onComplete={submit}
        error={handOver.error && errorMessage(handOver.error)}
      />
      <Button
        icon="checkmark-circle"
        label={t('deliveries.confirmCode')}
        busy={handOver.isPending}
        disabled={code.length < HANDOVER_CODE_LENGTH}
        onPress={() => submit(code)}
      />
    </Sheet>
  );
}
