import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type PostgresPool,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';
import type { DB } from './tables';

// Names are camelCase in the code and snake_case in PostgreSQL. Kysely's plugin renames by copying each query's
// whole tree; here it only renames the rows, and a query's names change as its SQL is written.

class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }
}

const casing = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(casing.snakeCase(name));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export function createQueryBuilder(pool: PostgresPool): Kysely<DB> {
  return new Kysely({ dialect: new SnakeCaseDialect({ pool }), plugins: [casing] });
}
