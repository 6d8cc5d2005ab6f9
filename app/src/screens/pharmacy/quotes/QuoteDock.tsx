import type { RequestToQuote } from '@furasira/contract/routes/prescriptions';
import { quoteTotal } from '@furasira/contract/rules/quotes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Button, ConfirmSheet, IconButton, Row } from '../../../components';
import { LeaveGuard } from '../../../components/forms/LeaveGuard';
import { useNavigator } from '../../../hooks/navigation';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { formatFrancs, joinFacts } from '../../../i18n/format';
import { useDeclineRequest, useSaveQuote, useWithdrawQuote } from '../../../services/quote-requests';
import { showToast } from '../../../utils/toast';
import { lacksPrice } from './answers';
import type { Worksheet } from './useWorksheet';

interface Props {
  request: RequestToQuote;
  worksheet: Worksheet;
  onUnpriced: () => void;
}

export function QuoteDock({ request: { id, quotedXof }, worksheet, onUnpriced }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const short = useShortScreen();
  const save = useSaveQuote();
  const exits = { decline: useDeclineRequest(), withdraw: useWithdrawQuote() };
  const [asking, setAsking] = useState(false);
  const exit = quotedXof === null ? 'decline' : 'withdraw';
  const lines = worksheet.lines.map(({ answer }) => answer);
  const leaving = [save, ...Object.values(exits)].some(({ isPending, isSuccess }) => isPending || isSuccess);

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
    const unpriced = lines.findIndex(lacksPrice);
    if (unpriced < 0)
      return leaveAfter(save.mutateAsync({ params: { id }, body: { lines } }), t('prescriptions.quoteSent'));
    showToast(t('errors.quote_unanswered_line', { line: unpriced + 1 }), 'bad');
    onUnpriced();
  }

  const total = quoteTotal(lines);
  const giveUp = { label: t(`prescriptions.${exit}`), onPress: () => setAsking(true) };
  const sending = { grow: true, busy: save.isPending, disabled: worksheet.lookingUp, onPress: send };
  return (
    <>
      {short ? (
        <Row gap="sm">
          <IconButton icon="close" disabled={exits[exit].isPending} {...giveUp} />
          <Button label={joinFacts(t('common.send'), formatFrancs(total))} {...sending} />
        </Row>
      ) : (
        <>
          <AmountRow total label={t('common.total')} amount={total} />
          <Row gap="sm">
            <Button look="neutral" busy={exits[exit].isPending} {...giveUp} />
            <Button
              label={t(quotedXof === null ? 'prescriptions.sendQuote' : 'prescriptions.reviseQuote')}
              {...sending}
            />
          </Row>
        </>
      )}
      <LeaveGuard unsaved={worksheet.edited && !leaving} />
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
