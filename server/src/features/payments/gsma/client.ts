import { z } from 'zod';
import type { GsmaSettings } from './settings';

export interface Reply {
  status: number;
  body: unknown;
  /** Lower case. Absent unless the provider itself refused, rather than a proxy in front of it. */
  errorCode: string | undefined;
}

export interface GsmaClient {
  get: (path: string) => Promise<Reply>;
  post: (path: string, body: object, headers: Record<string, string>) => Promise<Reply>;
}

// The standard's prose and its OpenAPI file differ in the case of error fields and codes.
function errorCodeOf(body: unknown): string | undefined {
  const fields = Object.entries(z.looseObject({}).safeParse(body).data ?? {});
  const code = fields.find(([name]) => name.toLowerCase() === 'errorcode')?.[1];
  return typeof code === 'string' ? code.toLowerCase() : undefined;
}

export function createGsmaClient(settings: GsmaSettings): GsmaClient {
  async function send(path: string, init: RequestInit, headers: Record<string, string> = {}): Promise<Reply> {
    const response = await fetch(settings.GSMA_URL + path, {
      ...init,
      redirect: 'error',
      signal: AbortSignal.timeout(settings.GSMA_TIMEOUT_MS),
      headers: {
        ...headers,
        'X-Date': new Date().toISOString(),
        'X-API-Key': settings.GSMA_API_KEY,
        ...(settings.GSMA_CLIENT_ID && { 'X-Client-Id': settings.GSMA_CLIENT_ID }),
      },
    });
    const body = await response.json().catch(() => undefined);
    return { status: response.status, body, errorCode: errorCodeOf(body) };
  }

  return {
    get: (path) => send(path, {}),
    post: (path, body, headers) =>
      send(
        path,
        { method: 'POST', body: JSON.stringify(body) },
        { ...headers, 'Content-Type': 'application/json' },
      ),
  };
}
