import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import { pharmacyOf } from '../../platform/caller';
import { endpoint } from '../../platform/http/endpoint';
import { OPEN_STAGES } from './pharmacy-queue';

const DAYS_SHOWN = 7;

/** Takings are the medicines of the orders paid that day and not cancelled. Delivery fees are not the pharmacy's. */
export const getTakings = endpoint('GET /pharmacy/takings', async ({ db, clock }, { caller }) => {
  const firstDay = new Date(dayOf(shift(clock.now(), (1 - DAYS_SHOWN) * DAY)));
  const orders = db.selectFrom('orders').where('pharmacyId', '=', pharmacyOf(caller));

  const [sales, queue] = await Promise.all([
    orders
      .select(({ fn }) => [
        sql<string>`paid_at::date`.as('day'),
        fn.countAll<number>().filterWhere('status', '<>', 'cancelled').as('orders'),
        fn.countAll<number>().filterWhere('status', '=', 'cancelled').as('cancelled'),
        fn
          .coalesce(fn.sum<number>('itemsXof').filterWhere('status', '<>', 'cancelled'), sql.lit(0))
          .as('takingsXof'),
      ])
      .where('paidAt', '>=', firstDay)
      .groupBy('day')
      .execute(),
    orders
      .select(({ fn }) => [
        fn.countAll<number>().filterWhere('status', 'in', OPEN_STAGES.to_prepare).as('toPrepare'),
        fn.countAll<number>().filterWhere('status', 'in', OPEN_STAGES.ready).as('ready'),
      ])
      .where('closedAt', 'is', null)
      .executeTakeFirstOrThrow(),
  ]);

  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => {
    const day = dayOf(shift(firstDay, index * DAY));
    return sales.find((sale) => sale.day === day) ?? { day, orders: 0, cancelled: 0, takingsXof: 0 };
  });
  return { days, ...queue };
});
