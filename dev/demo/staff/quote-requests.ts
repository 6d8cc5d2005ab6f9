import type { Stage } from './stage';

export async function quoteRequests(_stage: Stage): Promise<void> {}
