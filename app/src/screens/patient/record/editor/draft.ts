import type { RecordEntry, RecordItem } from '@furasira/contract/routes/records';
import type { RecordType } from '@furasira/contract/rules/records';
import { dayOf } from '@furasira/contract/rules/time';
import type { Draft } from '../../../../context/record-draft';

export function draftOf(item: RecordItem | undefined, now: Date): Draft {
  return {
    name: item?.title ?? item?.vaccineName ?? '',
    date: item?.date ?? dayOf(now),
    note: item?.note ?? '',
    lines: item?.lines ?? [],
    files: item?.files ?? [],
  };
}

/** A prescription needs a medicine or a file; anything else needs its name. */
export function lacksSubstance(type: RecordType, { name, lines, files }: Draft): boolean {
  return type === 'prescription' ? lines.length + files.length === 0 : name.trim() === '';
}

export function entryOf(type: RecordType, { name, note, lines, files }: Draft, date: string): RecordEntry {
  const shared = { date, note: note.trim() || undefined, fileRefs: files.map(({ fileRef }) => fileRef) };
  switch (type) {
    case 'prescription':
      return { ...shared, type, title: name.trim() || undefined, lines };
    case 'report':
      return { ...shared, type, title: name };
    case 'vaccine':
      return { ...shared, type, vaccineName: name };
  }
}
