import type { Stage } from './stage';

export async function deliverOrders(_stage: Stage): Promise<void> {}
