import type { Pastel } from '../../theme';

export interface Drawing {
  ground: Pastel;
  /** SVG elements on a 64 by 64 grid. */
  shapes: string;
}

export const SHADOW = '<ellipse cx="32" cy="57" rx="23" ry="3" fill="#03045E" opacity=".08"/>';
