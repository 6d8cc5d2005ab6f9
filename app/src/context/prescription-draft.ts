import type { PhotoQuality } from '../services/prescriptions';
import type { LineEdits } from '../utils/line-edits';
import { storedValue, useStored } from './stored-values';

export interface DraftPage {
  uri: string;
  /** Both are known once it is uploaded. */
  fileRef?: string;
  quality?: PhotoQuality;
}

export interface Draft {
  pages: DraftPage[];
  /** The place of the page being photographed, while the camera or gallery is open. */
  picking?: number | undefined;
  consent: boolean;
  edits: LineEdits;
  note: string;
  /** The server's draft, and the photos and consent that it was made with. */
  onServer?: { id: string; contents: string } | undefined;
}

const BLANK: Draft = { pages: [], consent: false, edits: {}, note: '' };

const stored = storedValue('prescriptionDraft', BLANK);

export const useDraft = (): Draft => useStored(stored);

export const currentDraft = stored.get;

export const changeDraft = (changes: Partial<Draft>): Promise<void> =>
  stored.set({ ...stored.get(), ...changes });

export const clearDraft = (): Promise<void> => stored.set(BLANK);

export const fileRefsOf = ({ pages }: Draft): string[] => pages.flatMap(({ fileRef }) => fileRef ?? []);

export const contentsOf = (draft: Draft): string => [draft.consent, ...fileRefsOf(draft)].join();

/** A server's draft made with other photos, or another consent, is never the one that is sent. */
export const requestIdOf = (draft: Draft): string | undefined =>
  draft.onServer?.contents === contentsOf(draft) ? draft.onServer.id : undefined;
