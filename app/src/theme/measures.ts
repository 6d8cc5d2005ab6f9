export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export type Space = keyof typeof space;

export const radii = {
  small: 12,
  control: 16,
  button: 18,
  card: 24,
  hero: 28,
  header: 32,
  round: 999,
} as const;

export const sizes = { touch: 48, button: 56, pictureButton: 68 } as const;

export const shadows = {
  card: '0 3px 10px rgba(3, 4, 94, 0.05)',
  floating: '0 6px 24px rgba(15, 23, 42, 0.12)',
  raised: '0 6px 14px rgba(3, 4, 94, 0.25)',
} as const;
