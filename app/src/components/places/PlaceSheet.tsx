import type { ReactNode } from 'react';

export function PlaceSheet(): ReactNode {
  return null;
}
