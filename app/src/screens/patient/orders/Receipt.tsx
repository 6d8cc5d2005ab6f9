import type { Order } from '@furasira/contract/routes/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button, Card, ListRow, Sheet, Text } from '../../../components';
import { i18n } from '../../../i18n';
import { formatDate, formatFrancs, joinFacts, pharmacyName } from '../../../i18n/format';
import { colors } from '../../../theme';
import { showToast } from '../../../utils/toast';

function receiptText(order: Order): string {
  const { t } = i18n;
  const entry = (label: string, amountXof: number): string => joinFacts(label, formatFrancs(amountXof));
  const paragraphs = [
    [
      joinFacts('Furasira', t('orders.numbered', { number: order.number })),
      joinFacts(pharmacyName(order.pharmacy), order.pharmacy.district),
      order.patientName && t('orders.forName', { name: order.patientName }),
    ],
    [
      ...order.lines.map(({ name, qty, priceXof }) => entry(`${qty} × ${name}`, qty * priceXof)),
      order.mode === 'delivery' && entry(t('orders.deliveryFee'), order.deliveryFeeXof),
      entry(t('common.total'), order.totalXof),
    ],
    [
      ...order.payments
        .filter(({ status }) => status === 'succeeded')
        .map(({ method, amountXof, at }) =>
          entry(
            joinFacts(t('orders.paidOn', { date: formatDate(at) }), t(`orders.method_${method}`)),
            amountXof,
          ),
        ),
      ...order.refunds.map(({ reason, status, amountXof }) =>
        entry(
          joinFacts(t(`orders.refund_${reason}`), status === 'owed' && t('orders.money_owed')),
          amountXof,
        ),
      ),
    ],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}

/** A row that opens the receipt. It names medicines, so the patient sees it before anyone else does. */
export function Receipt({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const message = receiptText(order);

  function share(): void {
    Share.share({ message }).catch(() => showToast(t('common.cannotOpen'), 'bad'));
  }

  return (
    <>
      <ListRow icon="receipt-outline" title={t('orders.receipt')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('orders.receipt')}
        spoken={t('orders.spokenReceipt', { amount: formatFrancs(order.totalXof) })}
      >
        <Card>
          <Text selectable color={colors.navy}>
            {message}
          </Text>
        </Card>
        <Button icon="share-social" label={t('orders.share')} onPress={share} />
      </Sheet>
    </>
  );
}
