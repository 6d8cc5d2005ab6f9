import {
  addressOf,
  IDEMPOTENCY_HEADER,
  type RequestArgument,
  type RequestParts,
  type ResponseOf,
  type RouteName,
} from '@furasira/contract/api';
import type { ErrorBody } from '@furasira/contract/errors';

export type Outcome<Name extends RouteName> = { status: number } & (
  { data: ResponseOf<Name>; error?: undefined } | (ErrorBody & { data?: undefined })
);

/** Calls the API over HTTP as one person. The demo staff and the tests use it. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
    private readonly idempotencyKey?: string,
  ) {}

  withIdempotencyKey(key: string): ApiClient {
    return new ApiClient(this.url, this.token, key);
  }

  fetch(name: RouteName, { params, query = {}, body }: RequestParts = {}): Promise<Response> {
    const { method, path } = addressOf(name, params);
    const url = new URL(path, this.url);
    for (const [key, value] of Object.entries(query))
      if (value !== undefined) url.searchParams.set(key, String(value));

    const headers = new Headers();
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    if (this.idempotencyKey) headers.set(IDEMPOTENCY_HEADER, this.idempotencyKey);
    if (method === 'GET') return fetch(url, { headers });
    if (body instanceof FormData) return fetch(url, { method, headers, body });
    headers.set('content-type', 'application/json');
    return fetch(url, { method, headers, body: JSON.stringify(body ?? {}) });
  }

  /** The answer or the refusal, without throwing. */
  async attempt<Name extends RouteName>(
    name: Name,
    ...[request]: RequestArgument<Name>
  ): Promise<Outcome<Name>> {
    return outcomeOf(await this.fetch(name, request));
  }

  async call<Name extends RouteName>(
    name: Name,
    ...request: RequestArgument<Name>
  ): Promise<ResponseOf<Name>> {
    const outcome = await this.attempt(name, ...request);
    if (outcome.error !== undefined) throw new Error(`${name} was refused: ${JSON.stringify(outcome)}`);
    return outcome.data;
  }

  async upload<Name extends RouteName>(
    name: Name,
    bytes: Uint8Array,
    request: RequestParts = {},
  ): Promise<Outcome<Name>> {
    const body = new FormData();
    body.set('file', new Blob([Uint8Array.from(bytes)]), 'upload');
    return outcomeOf(await this.fetch(name, { ...request, body }));
  }
}

async function outcomeOf<Name extends RouteName>(response: Response): Promise<Outcome<Name>> {
  const { status, ok } = response;
  const body = await response.json();
  return ok ? { status, data: body as ResponseOf<Name> } : { status, ...(body as ErrorBody) };
}
