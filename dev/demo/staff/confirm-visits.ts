import type { Stage } from './stage';

export async function confirmVisits({ services, actAs }: Stage): Promise<void> {
  const requested = await services.db
    .selectFrom('visits')
    .select(['id', 'providerId'])
    .where('status', '=', 'requested')
    .execute();
  for (const { id, providerId } of requested)
    await (await actAs(providerId)).attempt('POST /visits/:id/confirm', { params: { id } });
}
