import type { RouteName, Routes } from '@furasira/contract/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z, ZodType } from 'zod';
import type { Caller } from '../caller';
import type { Services } from '../services';
import type { Tx } from '../transaction';
import { onlyOnce } from './idempotency';

type Parsed<Name extends RouteName, Key extends string> =
  Routes[Name] extends Record<Key, infer Schema extends ZodType> ? z.output<Schema> : undefined;

export type BodyOf<Name extends RouteName> = Parsed<Name, 'body'>;
export type Answer<Name extends RouteName> = z.output<Routes[Name]['response']>;

export interface Call<Name extends RouteName> {
  caller: Routes[Name]['access'] extends 'public' ? undefined : Caller;
  params: Parsed<Name, 'params'>;
  query: Parsed<Name, 'query'>;
  body: BodyOf<Name>;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Endpoint {
  name: RouteName;
  respond: (services: Services, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

function callOf<Name extends RouteName>(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
): Call<Name> {
  const { caller, params, query, body } = request;
  return { caller, params, query, body, services, request, reply } as Call<Name>;
}

/** Serves a route outside any transaction: a read, or a write that also talks to the outside. */
export function endpoint<Name extends RouteName>(
  name: Name,
  handle: (services: Services, call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>,
): Endpoint {
  return {
    name,
    respond: async (services, request, reply) => handle(services, callOf(services, request, reply)),
  };
}

/** Serves a route in one transaction. Repeated with the same Idempotency-Key, it gives its first answer again. */
export function action<Name extends RouteName>(
  name: Name,
  handle: (tx: Tx, call: Call<Name>) => Promise<Answer<Name>>,
): Endpoint {
  return {
    name,
    respond: (services, request, reply) =>
      services.transact((tx) => onlyOnce(tx, reply, () => handle(tx, callOf(services, request, reply)))),
  };
}
