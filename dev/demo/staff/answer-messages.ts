import type { Stage } from './stage';

export async function answerMessages(_stage: Stage): Promise<void> {}
