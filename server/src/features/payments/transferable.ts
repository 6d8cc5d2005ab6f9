import type { Services } from '../../platform/services';

/** An amount as the provider can move it. It rounds down, so that nobody pays more than they saw, but never to 0. */
export function transferable({ gateway }: Services, amountXof: number): number {
  const step = gateway?.stepXof ?? 1;
  return amountXof < step ? amountXof : amountXof - (amountXof % step);
}
