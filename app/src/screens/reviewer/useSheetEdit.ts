import type { SheetInReview } from '@furasira/contract/routes/catalogue';
import { storedValue, useStored } from '../../context/stored-values';

type Wording = Pick<SheetInReview, 'uses' | 'warnings' | 'revision'>;

export interface SheetEdit {
  wording: Wording;
  unsaved: boolean;
  /** Someone else saved the sheet after this edit began. */
  overtaken: boolean;
  change: (change: Partial<Wording>) => void;
  discard: () => void;
}

const BLANK: Wording = { uses: '', warnings: '', revision: 0 };

const edits = storedValue<Record<string, Wording | undefined>>('sheetEdits', {});

/** What the reviewer has typed over a saved sheet. It stays on the phone until saved or discarded. */
export function useSheetEdit(key: string, saved: Wording = BLANK): SheetEdit {
  const edit = useStored(edits)[key];
  const unsaved = edit !== undefined && (edit.uses !== saved.uses || edit.warnings !== saved.warnings);
  const wording = unsaved ? edit : saved;
  const keep = (kept: Wording | undefined): void => void edits.set({ ...edits.get(), [key]: kept });
  return {
    wording,
    unsaved,
    overtaken: wording.revision !== saved.revision,
    change: (change) => keep({ ...wording, ...change }),
    discard: () => keep(undefined),
  };
}
