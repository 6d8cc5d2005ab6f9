import { mostPerLine } from '@furasira/contract/rules/cart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Field, Row, Sheet } from '../../../components';

const ROUND_QUANTITIES = [20, 50, 100];

interface Props {
  label: string;
  value: number;
  onChange: (qty: number) => void;
}

/** A quantity too large to reach one tap at a time. */
export function BulkQuantity({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        look="soft"
        icon="create-outline"
        label={t('cart.quantity', { qty: value })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        spoken={t('cart.quantityRange', { limit: mostPerLine(true) })}
      >
        <QuantityForm
          value={value}
          onChange={(qty) => {
            onChange(qty);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function QuantityForm({ value, onChange }: Omit<Props, 'label'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(String(value));
  const limit = mostPerLine(true);
  const qty = /^\s*\d+\s*$/.test(typed) ? Number(typed) : 0;
  const valid = qty >= 1 && qty <= limit;
  const range = t('cart.quantityRange', { limit });
  return (
    <>
      <Field
        label={t('catalogue.quantity')}
        inputMode="numeric"
        selectTextOnFocus
        value={typed}
        hint={range}
        error={typed !== '' && !valid && range}
        onChangeText={setTyped}
      />
      <Row gap="sm">
        {ROUND_QUANTITIES.map((round) => (
          <Chip key={round} label={`× ${round}`} onPress={() => onChange(round)} />
        ))}
      </Row>
      <Button
        icon="checkmark-circle"
        label={t('common.save')}
        disabled={!valid}
        onPress={() => onChange(qty)}
      />
    </>
  );
}
