import type { z, ZodType } from 'zod';
import type { Role } from './rules/accounts';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RouteSpec {
  access: 'public' | 'signedIn' | readonly Role[];
  params?: ZodType;
  query?: ZodType;
  body?: ZodType;
  response: ZodType;
}

export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;

/** Stable error codes, each with its HTTP status. */
export type ErrorTable = Record<string, number>;

/** A value as it arrives after JSON. */
type Wire<T> = T extends Date ? string : T extends object ? { [K in keyof T]: Wire<T[K]> } : T;

/** What a client receives for a response schema. */
export type Received<Schema extends ZodType> = Wire<z.output<Schema>>;
