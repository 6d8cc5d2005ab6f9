export const ROLES = ['patient', 'pharmacy', 'doctor', 'courier', 'reviewer', 'support', 'provider'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['fr', 'bm', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SIGN_IN_CODE_LENGTH = 6;
