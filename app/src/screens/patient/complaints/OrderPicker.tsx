import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, ListRow, RowsCard, Sheet } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatFrancs, joinFacts } from '../../../i18n/format';
import { useOrders } from '../../../services/orders';

interface Props {
  orderId: string | undefined;
  onChange: (orderId: string | undefined) => void;
}

/** Offers the latest orders. An older one is reached from its own screen. */
export function OrderPicker({ orderId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const orders = useOrders().data ?? [];
  const [open, setOpen] = useState(false);
  if (orders.length === 0) return null;

  const options = [
    { id: undefined, title: t('complaints.noOrder') },
    ...orders.map(({ id, number, createdAt, totalXof }) => ({
      id,
      title: t('orders.numbered', { number }),
      subtitle: joinFacts(formatDay(createdAt, now), formatFrancs(totalXof)),
    })),
  ];

  return (
    <>
      <RowsCard>
        <ListRow
          icon="bag-handle"
          title={t('complaints.order')}
          subtitle={options.find(({ id }) => id === orderId)?.title}
          onPress={() => setOpen(true)}
        />
      </RowsCard>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('complaints.order')}
        spoken={t('complaints.spokenOrder')}
      >
        {options.map(({ id, ...option }) => (
          <Choice
            key={option.title}
            {...option}
            selected={id === orderId}
            onSelect={() => {
              onChange(id);
              setOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
