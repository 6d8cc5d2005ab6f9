import { pharmacyOf } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { requirePhone } from '../auth/identifier';
import { districtAt, requireInMali } from '../places/districts';
import { changePharmacy } from './register';

export const updatePharmacy = action('PATCH /pharmacy', async (tx, { caller, body: { position, phone } }) => {
  const id = pharmacyOf(caller);
  if (position) {
    requireInMali(position);
    await changePharmacy(tx, id, { ...position, district: districtAt(position) });
  }
  if (phone !== undefined) await changePharmacy(tx, id, { phone: requirePhone(phone) });
  return {};
});
