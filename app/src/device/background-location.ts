import type { Point } from '@furasira/contract/rules/geo';

export interface Fix extends Point {
  /** How much older it is than the newest of its batch. The phone's own time of day is not to be trusted. */
  ageMs: number;
}

/** Follows the phone while it is locked or shows another app. */
export interface BackgroundLocation {
  /** Called once by the entry, since the system may wake the app for fixes without showing any screen. */
  define: (onFixes: (fixes: Fix[]) => Promise<void>) => void;
  /** Asks for permission, and resolves to whether fixes will come. Android shows the notice meanwhile. */
  start: (notice: { title: string; body: string }) => Promise<boolean>;
  stop: () => Promise<void>;
  /** Where a permission refused for good can still be given. */
  openSettings?: () => Promise<void>;
}
