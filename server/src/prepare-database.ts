import { loadStarterCatalogue } from './features/catalogue/starter-catalogue';
import type { Database } from './platform/database/connect';
import { migrate } from './platform/database/migrate';

/** Brings an empty or older database up to this release. */
export async function prepareDatabase(database: Database): Promise<void> {
  await migrate(database);
  await loadStarterCatalogue(database.db);
}
