import type { QuoteLine, RequestToQuote } from '@furasira/contract/routes/prescriptions';
import { quoteTotal } from '@furasira/contract/rules/quotes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Button, ConfirmSheet, Row } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useDeclineRequest, useSaveQuote, useWithdrawQuote } from '../../../services/quote-requests';
import { showToast } from '../../../utils/toast';
import { lacksPrice } from './answers';

interface Props {
  request: RequestToQuote;
  lines: QuoteLine[];
  lookingUp: boolean;
  onUnpriced: () => void;
}

export function QuoteDock({ request: { id, quotedXof }, lines, lookingUp, onUnpriced }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const save = useSaveQuote();
  const exits = { decline: useDeclineRequest(), withdraw: useWithdrawQuote() };
  const [asking, setAsking] = useState(false);
  const exit = quotedXof === null ? 'decline' : 'withdraw';

  // Not `onSuccess`, which is dropped if the socket's news unmounts this dock before the answer comes.
  function leaveAfter(act: Promise<unknown>, done: string): void {
    act.then(
      () => {
        showToast(done);
        if (navigator.isFocused()) navigator.goBack();
      },
      () => undefined,
    );
  }

  function send(): void {
    if (lines.some(lacksPrice)) return onUnpriced();
    leaveAfter(save.mutateAsync({ params: { id }, body: { lines } }), t('prescriptions.quoteSent'));
  }

  return (
    <>
      <AmountRow total label={t('common.total')} amount={quoteTotal(lines)} />
      <Row gap="sm">
        <Button look="neutral" label={t(`prescriptions.${exit}`)} busy={exits[exit].isPending} onPress={() => setAsking(true)} />
        <Button
          grow
          label={t(quotedXof === null ? 'prescriptions.sendQuote' : 'prescriptions.reviseQuote')}
          busy={save.isPending}
          disabled={lookingUp}
          onPress={send}
        />
      </Row>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        spoken={undefined}
        title={t(`prescriptions.${exit}Title`)}
        text={t(`prescriptions.${exit}Text`)}
        confirm={{
          look: 'danger',
          icon: 'close-circle',
          label: t(`prescriptions.${exit}Confirm`),
          onPress() {
            setAsking(false);
            leaveAfter(exits[exit].mutateAsync({ params: { id } }), t(`prescriptions.${exit}Done`));
          },
        }}
      />
    </>
  );
}
