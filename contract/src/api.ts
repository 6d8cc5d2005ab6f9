import type { z, ZodType } from 'zod';
import type { Method, Received } from './route';
import type { routes } from './routes/index';

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part<Name extends RouteName, Key extends string> =
  Routes[Name] extends Record<Key, infer Schema extends ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Key, z.input<Schema>>>
      : Record<Key, z.input<Schema>>
    : Partial<Record<Key, undefined>>;

export interface RequestParts {
  params?: object;
  query?: object;
  body?: unknown;
}

export type RequestOf<Name extends RouteName> = RequestParts &
  Part<Name, 'params'> &
  Part<Name, 'query'> &
  Part<Name, 'body'>;
export type ResponseOf<Name extends RouteName> = Received<Routes[Name]['response']>;

/** The request may be left out when none of its parts is required. */
export type RequestArgument<Name extends RouteName> =
  object extends RequestOf<Name> ? [request?: RequestOf<Name>] : [request: RequestOf<Name>];

export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export function splitRoute(name: RouteName): { method: Method; pattern: string } {
  const [method, pattern] = name.split(' ') as [Method, string];
  return { method, pattern };
}

export function addressOf(name: RouteName, params: object = {}): { method: Method; path: string } {
  const { method, pattern } = splitRoute(name);
  const values = new Map<string, unknown>(Object.entries(params));
  const path = pattern.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(values.get(key))));
  return { method, path };
}
