import { mostPerLine } from '@furasira/contract/rules/cart';
import { SCHEDULE_DAYS } from '@furasira/contract/rules/orders';
import { PERK_TIERS, type Perk } from '@furasira/contract/rules/tiers';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip, RowsCard, SectionLabel, Toggle } from '../../../components';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { ModePicker } from '../../../components/orders/ModePicker';
import { changeCart, type Cart } from '../../../context/cart';
import { usePerk } from '../../../context/upgrade';
import { useNow } from '../../../hooks/useNow';

/** Turning it on needs the perk. Turning it off never does. */
function PerkToggle({
  perk,
  icon,
  detail,
  onChange,
  ...toggle
}: ComponentProps<typeof Toggle> & { perk: Perk }): ReactNode {
  const { t } = useTranslation();
  const { has, unlock } = usePerk(perk);
  return (
    <Toggle
      {...toggle}
      icon={has ? icon : 'lock-closed'}
      tone={has ? 'brand' : 'neutral'}
      detail={has ? detail : t('subscriptions.comesWith', { tier: t(`subscriptions.${PERK_TIERS[perk]}`) })}
      onChange={(on) => (on ? unlock(() => onChange(true)) : onChange(false))}
    />
  );
}

export function CartOptions({ cart: { mode, bulk, scheduledFor } }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const days = Array.from({ length: SCHEDULE_DAYS }, (_, index) => dayOf(shift(now, (index + 1) * DAY)));

  return (
    <>
      <SectionLabel text={t('orders.howToGet')} />
      <ModePicker
        value={mode}
        onChange={(chosen) =>
          changeCart({ mode: chosen, scheduledFor: chosen === 'delivery' ? scheduledFor : undefined })
        }
      />
      <PatientPicker />
      <RowsCard>
        <PerkToggle
          perk="bulkOrders"
          icon="cube"
          title={t('cart.bulk')}
          detail={t('cart.bulkText', { limit: mostPerLine(true) })}
          value={bulk}
          onChange={(on) => changeCart({ bulk: on })}
        />
        {mode === 'delivery' && (
          <PerkToggle
            perk="scheduledDelivery"
            icon="calendar"
            title={t('cart.schedule')}
            detail={t('cart.scheduleText')}
            value={scheduledFor !== undefined}
            onChange={(on) => changeCart({ scheduledFor: on ? days[0] : undefined })}
          />
        )}
      </RowsCard>
      {scheduledFor !== undefined && (
        <DayStrip days={days} value={scheduledFor} onChange={(day) => changeCart({ scheduledFor: day })} />
      )}
    </>
  );
}
