import type { Medicine } from '@furasira/contract/routes/catalogue';
import type { Offer } from '@furasira/contract/routes/pharmacies';
import { mostPerLine } from '@furasira/contract/rules/cart';
import type { OrderMode } from '@furasira/contract/rules/orders';
import type { MaskedPharmacy } from '@furasira/contract/schemas';
import { storedValue, useStored } from './stored-values';

export interface CartLine {
  medicine: Medicine;
  qty: number;
  /** The price when it was added, for a tier that shows prices. */
  addedAtXof: number | undefined;
}

export interface Cart {
  pharmacy: MaskedPharmacy;
  lines: CartLine[];
  mode: OrderMode;
  bulk: boolean;
  scheduledFor?: string | undefined;
}

const stored = storedValue<Cart | undefined>('cart', undefined);

/** Undefined while it is empty. */
export const useCart = (): Cart | undefined => useStored(stored);

export const emptyCart = (): void => void stored.set(undefined);

export function changeCart(change: Partial<Cart>): void {
  const before = stored.get();
  if (!before) return;
  const cart = { ...before, ...change };
  const lines = cart.lines
    .filter(({ qty }) => qty > 0)
    .map((line) => ({ ...line, qty: Math.min(line.qty, mostPerLine(cart.bulk)) }));
  void stored.set(lines.length > 0 ? { ...cart, lines } : undefined);
}

/** Zero removes the line. */
export function setQuantity(medicineId: string, qty: number): void {
  const lines = stored.get()?.lines ?? [];
  changeCart({ lines: lines.map((line) => (line.medicine.id === medicineId ? { ...line, qty } : line)) });
}

/** An offer from another pharmacy starts a new cart. */
export function addToCart(medicine: Medicine, { pharmacy, priceXof }: Offer): void {
  const before = stored.get();
  const cart: Cart =
    before?.pharmacy.id === pharmacy.id ? before : { pharmacy, lines: [], mode: 'delivery', bulk: false };
  if (cart.lines.some((line) => line.medicine.id === medicine.id)) return;
  void stored.set({ ...cart, lines: [...cart.lines, { medicine, qty: 1, addedAtXof: priceXof }] });
}
