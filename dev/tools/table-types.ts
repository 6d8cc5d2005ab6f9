import { writeFile } from 'node:fs/promises';
import { connect } from '@furasira/server/platform/database/connect';
import { migrate } from '@furasira/server/platform/database/migrate';
import { serverPath } from '@furasira/server/platform/paths';
import { Kysely, PostgresDialect as PlainDialect } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createThrowawayDatabase, dropDatabase } from '../server/databases';

const url = await createThrowawayDatabase();
const database = connect(url);
try {
  await migrate(database);
  const types = await generate({
    // The server's own builder writes every name in snake_case, the generator's aliases included.
    db: new Kysely({ dialect: new PlainDialect({ pool: database.pool }) }),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.*',
    typeMapping: { int8: 'number' },
    outFile: null,
  });
  await writeFile(serverPath('src/platform/database/tables.d.ts'), types);
} finally {
  await database.pool.end();
  await dropDatabase(url);
}
