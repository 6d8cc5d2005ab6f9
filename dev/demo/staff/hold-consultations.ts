import type { Stage } from './stage';

export async function holdConsultations(_stage: Stage): Promise<void> {}
