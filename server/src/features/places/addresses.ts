import type { Address, SavedAddress } from '@furasira/contract/routes/places';
import type { Page, PageQuery } from '@furasira/contract/schemas';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import { action, endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePhone } from '../auth/identifier';
import { districtAt, requireInMali } from './districts';

const COLUMNS = ['id', 'lat', 'lng', 'district', 'landmark', 'phone'] as const;

/** Checks an address as it was typed and keeps it for next time. Saving it again makes it the latest. */
export async function saveAddress(tx: Tx, userId: string, address: Address): Promise<SavedAddress> {
  requireInMali(address);
  const { lat, lng, landmark } = address;
  const use = { phone: requirePhone(address.phone), usedAt: tx.now };
  tx.announce('addresses', `user:${userId}`);
  return tx.db
    .insertInto('addresses')
    .values({ userId, lat, lng, landmark, district: districtAt(address), ...use })
    .onConflict((conflict) => conflict.columns(['userId', 'lat', 'lng', 'landmark']).doUpdateSet(use))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

function latestAddresses(db: Db, userId: string, page: PageQuery): Promise<Page<SavedAddress>> {
  return paginate(
    db
      .selectFrom('addresses')
      .select(COLUMNS)
      .where('userId', '=', userId)
      .orderBy('usedAt', 'desc')
      .orderBy('id'),
    page,
  );
}

export async function lastAddress(db: Db, userId: string): Promise<SavedAddress | undefined> {
  return (await latestAddresses(db, userId, { limit: 1, offset: 0 })).items[0];
}

async function forgetAddress(tx: Tx, userId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('addresses')
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  tx.announce('addresses', `user:${userId}`);
}

export const listAddresses = endpoint('GET /addresses', ({ db }, { caller, query }) =>
  latestAddresses(db, caller.userId, query),
);

export const addAddress = action('POST /addresses', (tx, { caller, body }) =>
  saveAddress(tx, caller.userId, body),
);

// Replacing the row lets an address that is edited into the twin of another merge with it.
export const replaceAddress = action('PUT /addresses/:id', async (tx, { caller, params, body }) => {
  await forgetAddress(tx, caller.userId, params.id);
  return saveAddress(tx, caller.userId, body);
});

export const deleteAddress = action('DELETE /addresses/:id', async (tx, { caller, params }) => {
  await forgetAddress(tx, caller.userId, params.id);
  return {};
});
