import type { Role } from '@furasira/contract/rules/accounts';
import type { ComponentType } from 'react';
import type { ScreenName } from '../hooks/navigation';

/** A visitor is signed out; a newcomer has signed in but not yet given a name and birth date. */
export type Audience = Role | 'visitor' | 'newcomer';

export interface ScreenEntry {
  for: readonly Audience[];
  /** A `require`, so that the screen's code is evaluated when it is first opened. */
  load: () => ComponentType<object>;
}

export type ListedScreen = Exclude<ScreenName, 'Tabs'>;
export type ScreenTable = Partial<Record<ListedScreen, ScreenEntry>>;
