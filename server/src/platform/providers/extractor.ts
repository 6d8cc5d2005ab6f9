import type { Form } from '@furasira/contract/rules/medicines';

/** A catalogue product. Prescribers write either its name or its substance. */
export interface KnownMedicine {
  name: string;
  substance: string;
  strength: string;
}

export interface ExtractedLine {
  name: string;
  dose: string;
  /** Only when it is written and legible. */
  form?: Form;
  qty: number;
  sure: boolean;
  /** Up to three catalogue names that an unsure line may be. */
  suggestions: string[];
}

export interface Extractor {
  read: (photo: Buffer, catalogue: KnownMedicine[], signal: AbortSignal) => Promise<ExtractedLine[]>;
  close: () => Promise<void>;
}
