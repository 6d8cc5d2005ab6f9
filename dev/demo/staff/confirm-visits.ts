import type { Stage } from './stage';

export async function confirmVisits(_stage: Stage): Promise<void> {}
