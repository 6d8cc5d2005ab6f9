import type { Order } from '@furasira/contract/routes/orders';
import type { OrderStatus } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Detail, Hero } from '../../../components';
import type { ArtProps } from '../../../components/art/Art';
import { medicineBag } from '../../../components/art/orders';
import { CodeDigits } from '../../../components/codes/CodeDigits';
import { QrCode } from '../../../components/codes/QrCode';
import { useNow } from '../../../hooks/useNow';
import { colors } from '../../../theme';
import { situationOf } from './order-state';

const PICTURES: Partial<Record<OrderStatus, ArtProps['picture']>> = {
  paid: 'medicines',
  preparing: 'medicines',
  out_for_delivery: 'tracking',
  delivered: 'success',
  picked_up: 'success',
};

/** Where the order stands and what comes next. An order to collect shows its code here. */
export function OrderHero({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const situation = situationOf(order, useNow());
  return (
    <Hero
      overline={t('orders.number', { number: order.number })}
      title={t(`orders.now_${situation}`)}
      subtitle={t(`orders.next_${situation}`)}
      trailing={<ArtDisc picture={PICTURES[order.status] ?? medicineBag} size={64} />}
    >
      {order.pickupCode && (
        <>
          <QrCode value={order.pickupCode} size={140} />
          <CodeDigits code={order.pickupCode} onDark />
          <Detail color={colors.onDark} centered>
            {t('orders.showAtCounter')}
          </Detail>
        </>
      )}
    </Hero>
  );
}
