import type { Order } from '@furasira/contract/routes/orders';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { AmountRow, Art, Button, Card, Column, Divider, ListRow, Sheet } from '../../../components';
import { i18n } from '../../../i18n';
import { formatDate, formatFrancs, joinFacts, pharmacyName } from '../../../i18n/format';
import { showToast } from '../../../utils/toast';

interface Entry {
  label: string;
  amount: number;
  total?: boolean;
}

/** What was bought, then the money that moved. */
function sectionsOf(order: Order): Entry[][] {
  const { t } = i18n;
  return [
    [
      ...order.lines.map(({ name, qty, priceXof }) => ({
        label: `${qty} × ${name}`,
        amount: qty * priceXof,
      })),
      ...(order.mode === 'delivery'
        ? [{ label: t('orders.deliveryFee'), amount: order.deliveryFeeXof }]
        : []),
      { label: t('common.total'), amount: order.totalXof, total: true },
    ],
    [
      ...order.payments
        .filter(({ status }) => status === 'succeeded')
        .map(({ method, amountXof, at }) => ({
          label: joinFacts(t('orders.paidOn', { date: formatDate(at) }), t(`orders.method_${method}`)),
          amount: amountXof,
        })),
      ...order.refunds.map(({ reason, status, amountXof }) => ({
        label: joinFacts(t(`orders.refund_${reason}`), status === 'owed' && t('orders.money_owed')),
        amount: amountXof,
      })),
    ],
  ];
}

function asText(entries: Entry[]): string {
  return entries.map(({ label, amount }) => joinFacts(label, formatFrancs(amount))).join('\n');
}

/** A row that opens the receipt. It names medicines, so the patient sees it before anyone else does. */
export function Receipt({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const sections = sectionsOf(order);
  const pharmacy = pharmacyName(order.pharmacy);
  const subject = joinFacts(
    t('orders.numbered', { number: order.number }),
    order.patientName && t('orders.forName', { name: order.patientName }),
  );

  function share(): void {
    const message = [`${joinFacts('Furasira', pharmacy)}\n${subject}`, ...sections.map(asText)].join('\n\n');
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
          <ListRow leading={<Art picture="logo" size={48} />} title={pharmacy} subtitle={subject} />
          {sections.map((entries, section) => (
            <Fragment key={section}>
              <Divider />
              <Column gap="sm">
                {entries.map((entry, index) => (
                  <AmountRow key={index} {...entry} />
                ))}
              </Column>
            </Fragment>
          ))}
        </Card>
        <Button icon="share-social" label={t('orders.share')} onPress={share} />
      </Sheet>
    </>
  );
}
