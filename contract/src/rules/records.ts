export const RECORD_TYPES = ['prescription', 'report', 'vaccine'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const MAX_RECORD_FILES = 3;
