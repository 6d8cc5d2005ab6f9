import type { RequestParts, RouteName } from '@furasira/contract/api';
import type { ErrorCode } from '@furasira/contract/errors';
import { ROLES, type Role } from '@furasira/contract/rules/accounts';
import type { TestServer, TestUser } from '../../support/server';

export const ANYONE = [...ROLES, 'nobody'] as const;
export const SIGNED_IN = ROLES;
export const PATIENT = ['patient'] as const;
export const PHARMACY = ['pharmacy'] as const;
export const DOCTOR = ['doctor'] as const;
export const COURIER = ['courier'] as const;

/** A valid request, and the people of each role who have a right to make it. */
export interface Scene extends RequestParts, Partial<Record<Role, TestUser>> {
  /** What a stranger is told, where it is not `not_found`. */
  refusal?: ErrorCode;
  /** Text that the rightful caller's answer holds, and a stranger's must not. By default, the id in `params`. */
  secret?: string;
  /** Reads what the rightful caller's request changes, and a stranger's must not. */
  watch?: () => Promise<unknown>;
}

/** `caller` is a new user of the role under test. They make the request, unless the scene casts another. */
export type Arrange<Made = Scene> = (server: TestServer, caller: TestUser) => Promise<Made>;

export interface Row {
  kind: 'owned' | 'ownView' | 'ownChange' | 'common';
  /** Stated here rather than read from the contract, so that opening a route to more people takes two edits. */
  admits: readonly (Role | 'nobody')[];
  /** The roles that the scene gives a right to, where those are not all that are admitted. */
  owners?: readonly Role[];
  arrange: Arrange;
}
export type Rows = Partial<Record<RouteName, Row>>;

export const nothing: Arrange<object> = async () => ({});

const rowOf =
  (kind: Row['kind']) =>
  <Made extends object>(
    admits: Row['admits'],
    arrange = nothing as Arrange<Made>,
    more: Scene | ((made: Made, caller: TestUser) => Scene) = {},
  ): Row => ({
    kind,
    admits,
    async arrange(server, caller) {
      const made = await arrange(server, caller);
      return { ...made, ...(typeof more === 'function' ? more(made, caller) : more) };
    },
  });

/** The request names something that belongs to someone. A stranger is refused. */
export const owned = rowOf('owned');
/** Each caller is shown their own things. */
export const ownView = rowOf('ownView');
/** Each caller changes their own things. */
export const ownChange = rowOf('ownChange');
/** Nothing here belongs to one caller rather than another. */
export const common = rowOf('common');
