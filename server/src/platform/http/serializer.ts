import type { FastifySerializerCompiler } from 'fastify';
import { z, type ZodType } from 'zod';

/**
 * Checks an answer against its schema and drops whatever the schema does not name.
 * Zod's compiled parser is several times faster than the type provider's encoder. Each is built on first use.
 */
export const serializerCompiler: FastifySerializerCompiler<ZodType> = ({ schema }) => {
  let compiled: ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
};
