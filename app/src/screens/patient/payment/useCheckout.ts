import type { Order } from '@furasira/contract/routes/orders';
import type { PaymentMethod } from '@furasira/contract/rules/orders';
import { useState } from 'react';
import { usePictureMode } from '../../../context/preferences';
import { formatPhone } from '../../../i18n/format';
import { useAccount } from '../../../services/account';
import { ApiError, errorCodeOf, errorMessage } from '../../../services/api-error';
import { usePay, useUsualPayment } from '../../../services/orders';
import { showToast } from '../../../utils/toast';

export interface Payer {
  method: PaymentMethod;
  setMethod: (method: PaymentMethod) => void;
  phone: string;
  setPhone: (phone: string) => void;
  phoneError: string | undefined;
}

interface Checkout {
  payer: Payer;
  busy: boolean;
  /** The amount that the payer is being asked to agree to, and whether it differs from the one they saw. */
  question: { totalXof: number; changed: boolean } | undefined;
  dismissQuestion: () => void;
  /** Pays, or in picture mode asks first. */
  start: () => void;
  confirm: () => void;
}

/** The payment form's state. It starts from this order's last attempt, or else from how the patient last paid. */
export function useCheckout(order: Order, methods: PaymentMethod[]): Checkout {
  const account = useAccount();
  const pictureMode = usePictureMode();
  const pay = usePay();
  const usual = useUsualPayment().data;
  const [chosenMethod, setMethod] = useState<PaymentMethod>();
  const [typedPhone, setTypedPhone] = useState<string>();
  const [question, setQuestion] = useState<Checkout['question']>();

  const last = order.payments.at(-1) ?? usual;
  const method =
    methods.find((offered) => offered === (chosenMethod ?? last?.method)) ?? methods[0] ?? 'mobile_money';
  const phone = typedPhone ?? formatPhone(last?.phone ?? account.phone ?? order.address?.phone ?? '');

  function onError(error: Error): void {
    if (error instanceof ApiError && error.code === 'total_changed')
      setQuestion({ totalXof: Number(error.details.totalXof), changed: true });
    else showToast(errorMessage(error), 'bad');
  }

  function confirm(): void {
    const { totalXof } = question ?? order;
    setQuestion(undefined);
    pay.mutate({ params: { id: order.id }, body: { method, phone, totalXof } }, { onError });
  }

  function start(): void {
    if (pictureMode) setQuestion({ totalXof: order.totalXof, changed: false });
    else confirm();
  }

  const phoneError = errorCodeOf(pay.error) === 'phone_invalid' && pay.variables?.body.phone === phone;
  return {
    payer: {
      method,
      setMethod,
      phone,
      setPhone: setTypedPhone,
      phoneError: phoneError ? errorMessage(pay.error) : undefined,
    },
    busy: pay.isPending,
    question,
    dismissQuestion: () => setQuestion(undefined),
    start,
    confirm,
  };
}
