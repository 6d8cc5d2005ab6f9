import type { Order } from '@furasira/contract/routes/orders';
import type { OrderStatus } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Detail, Hero, PictureSteps, type IconName } from '../../../components';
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

const AT_PHARMACY = { paid: 'wallet', preparing: 'medkit', ready: 'bag-check' } as const;
const STEP_ICONS: Record<Order['mode'], Partial<Record<OrderStatus, IconName>>> = {
  delivery: { ...AT_PHARMACY, out_for_delivery: 'bicycle', delivered: 'home' },
  pickup: { ...AT_PHARMACY, picked_up: 'walk' },
};

/** Where the order stands and what comes next. An order to collect shows its code here. */
export function OrderHero({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const situation = situationOf(order, useNow());
  const steps = STEP_ICONS[order.mode];
  const reached = Object.keys(steps).indexOf(order.status) + 1;
  return (
    <Hero
      overline={t('orders.number', { number: order.number })}
      title={t(`orders.now_${situation}`)}
      detail={t(`orders.next_${situation}`)}
      trailing={<ArtDisc picture={PICTURES[order.status] ?? medicineBag} size={64} />}
    >
      {reached > 0 && <PictureSteps onDark icons={Object.values(steps)} reached={reached} />}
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
