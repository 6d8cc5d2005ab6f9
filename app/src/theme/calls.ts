/** Keeps white text and icons readable over any picture. */
export const CALL_SCRIM = 'rgba(15, 23, 42, 0.82)';
