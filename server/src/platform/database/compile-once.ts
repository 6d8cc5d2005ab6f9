import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './connect';

class Blank {
  constructor(readonly name: PropertyKey) {}
}

export type Given<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/**
 * For the few queries so frequent or so large that building them costs more than running them.
 * `build` runs once; `given` leaves a blank that each call fills with a value of its own.
 */
export function compileOnce<Values, Row>(
  build: (db: Db, given: Given<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(db, (name) => sql`${new Blank(name)}`).compile();
    const parameters = query.parameters.map((value) =>
      value instanceof Blank ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
