/** A browser scrolls even a clipped view to reach a focused field, which shifts a sheet that is sliding in. A phone never does. */
export function holdClippedViewsStill(): void {
  addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
