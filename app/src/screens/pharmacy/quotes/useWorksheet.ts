import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import type { LineToQuote, QuoteLine } from '@furasira/contract/routes/prescriptions';
import { lineTitle } from '@furasira/contract/rules/quotes';
import { useState } from 'react';
import { useLookUpLine } from '../../../services/quote-requests';
import { asAvailable, asEquivalent } from './answers';

export interface Worksheet {
  lines: LineToQuote[];
  edited: boolean;
  lookingUp: boolean;
  answer: (place: number, answer: QuoteLine) => void;
  /** Puts what the pharmacist typed at that place, priced from stock if it is there. */
  write: (place: number, typed: PrescribedLine, equivalent: boolean) => Promise<void>;
  remove: (place: number) => void;
}

function freeText(typed: PrescribedLine): LineToQuote {
  return {
    prescribed: { ...typed, sure: true },
    equivalents: [],
    answer: { ...typed, availability: 'available', priceXof: 0 },
  };
}

/** It follows the server's proposal until the pharmacist changes something, and from then on is theirs. */
export function useWorksheet(proposed: LineToQuote[]): Worksheet {
  const [edited, setEdited] = useState<LineToQuote[]>();
  const lookUp = useLookUpLine();
  const lines = edited ?? proposed;

  function put(place: number, ...replacement: LineToQuote[]): void {
    setEdited((current = proposed) => [
      ...current.slice(0, place),
      ...replacement,
      ...current.slice(place + 1),
    ]);
  }

  function answer(place: number, given: QuoteLine): void {
    const line = lines[place];
    if (line) put(place, { ...line, answer: given });
  }

  async function write(place: number, typed: PrescribedLine, equivalent: boolean): Promise<void> {
    const line = lines[place];
    if (line && lineTitle(typed) === lineTitle(line.answer))
      return answer(place, { ...line.answer, ...typed });
    const found = await lookUp.mutateAsync({ body: typed }).catch(() => freeText(typed));
    const supplied = asAvailable(found);
    put(
      place,
      line && equivalent ? { ...line, answer: asEquivalent(line, supplied) } : { ...found, answer: supplied },
    );
  }

  return {
    lines,
    edited: edited !== undefined,
    lookingUp: lookUp.isPending,
    answer,
    write,
    remove: (place) => put(place),
  };
}
