import type { PaymentMethod } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, Field, SectionLabel } from '../../../components';
import type { Payer } from './useCheckout';

const HAS_COUNTRY_CODE = /^\s*(\+|00)/;

export function MethodChoices({ methods, payer }: { methods: PaymentMethod[]; payer: Payer }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel text={t('orders.payWith')} />
      {methods.includes('mobile_money') && (
        <Choice
          icon="phone-portrait"
          tone="orange"
          title={t('orders.method_mobile_money')}
          detail={t('orders.mobileMoneyHint')}
          selected={payer.method === 'mobile_money'}
          onSelect={() => payer.setMethod('mobile_money')}
        >
          <Field
            label={t('orders.walletNumber')}
            prefix={HAS_COUNTRY_CODE.test(payer.phone) ? undefined : '+223'}
            value={payer.phone}
            onChangeText={payer.setPhone}
            inputMode="tel"
            autoComplete="tel"
            error={payer.phoneError}
          />
        </Choice>
      )}
      {methods.includes('card') && (
        <Choice
          icon="card"
          tone="violet"
          title={t('orders.method_card')}
          detail={t('orders.cardHint')}
          selected={payer.method === 'card'}
          onSelect={() => payer.setMethod('card')}
        />
      )}
    </>
  );
}
