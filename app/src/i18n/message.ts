type Plural = readonly [one: string, other: string];

/** One text in the three languages, side by side. Bambara has a single plural form. */
export interface Message {
  fr: string | Plural;
  bm: string;
  en: string | Plural;
}

export type Messages<Key extends PropertyKey = string> = Record<Key, Message>;
