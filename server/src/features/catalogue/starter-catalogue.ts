import type { Db } from '../../platform/database/connect';

export async function loadStarterCatalogue(_db: Db): Promise<void> {}
