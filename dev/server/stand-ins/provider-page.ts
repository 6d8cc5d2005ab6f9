import { notFound } from '@furasira/server/platform/refusal';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

const PATH = '/dev/provider';

interface Provider {
  amountOf: (id: string) => number | undefined;
  conclude: (id: string, status: 'succeeded' | 'failed') => Promise<void>;
}

const page = (content: string): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in card provider</title>
<style>
  body { max-width: 22rem; margin: 4rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui; text-align: center }
  button { width: 100%; margin-top: .75rem; padding: 1rem; font: inherit }
</style>
<p>Stand-in card provider</p>
${content}`;

export function providerPageUrl(api: FastifyInstance, id: string): string {
  return `${api.listeningOrigin}${PATH}/${id}`;
}

/** Where a real provider would ask for the card's number. */
export function addProviderPage(api: FastifyInstance, { amountOf, conclude }: Provider): void {
  const schema = {
    params: z.object({ id: z.guid() }),
    querystring: z.object({ answer: z.enum(['succeeded', 'failed']).optional() }),
  };
  api.withTypeProvider<ZodTypeProvider>().get(`${PATH}/:id`, { schema }, async ({ params, query }, reply) => {
    const amountXof = amountOf(params.id);
    if (amountXof === undefined) throw notFound();
    reply.type('text/html; charset=utf-8');
    if (query.answer) {
      await conclude(params.id, query.answer);
      return page('<h1>Done</h1><p>Close this page and go back to Furasira.</p>');
    }
    return page(`<h1>${amountXof} F</h1>
      <form>
        <button name="answer" value="succeeded">Approve</button>
        <button name="answer" value="failed">Decline</button>
      </form>`);
  });
}
