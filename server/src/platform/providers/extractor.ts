/** A catalogue product. Prescribers write either its name or its substance. */
export interface KnownMedicine {
  name: string;
  substance: string;
  strength: string;
}

export interface ExtractedLine {
  name: string;
  dose: string;
  /** The words for its form, such as `sp` or `cp eff`, when they are written and legible. */
  form?: string;
  qty: number;
  sure: boolean;
  /** Up to three catalogue names that an unsure line may be. */
  suggestions: string[];
}

export interface Extractor {
  read: (photo: Buffer, catalogue: KnownMedicine[], signal: AbortSignal) => Promise<ExtractedLine[]>;
  close: () => Promise<void>;
}
