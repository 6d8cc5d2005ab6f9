/** How many of one product a cart may hold. */
export function mostPerLine(bulk: boolean): number {
  return bulk ? 500 : 10;
}
