import type { Stage } from './stage';

export async function prepareOrders(_stage: Stage): Promise<void> {}
