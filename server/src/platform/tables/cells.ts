import { fold } from '@furasira/contract/rules/text';

const YES = new Set(['oui', 'o', 'yes', 'y', 'vrai', 'true', '1', 'x']);
const NO = new Set(['non', 'n', 'no', 'faux', 'false', '0']);

export function parseYesNo(cell: string): boolean | undefined {
  if (YES.has(fold(cell))) return true;
  return NO.has(fold(cell)) ? false : undefined;
}

/** With a decimal point or comma. */
export function parseDecimal(cell: string): number | undefined {
  const figure = fold(cell).replaceAll(' ', '').replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/.test(figure) ? Number(figure) : undefined;
}
