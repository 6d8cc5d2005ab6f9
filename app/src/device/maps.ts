import type { Point } from '@furasira/contract/rules/geo';
import type { ComponentType, ReactNode } from 'react';
import type { MapFrame } from '../utils/map-frame';

export interface MapSurfaceProps {
  /** The map moves there whenever it changes. In between, the user pans and zooms freely. */
  frame: MapFrame;
  onPress?: ((point: Point) => void) | undefined;
  children: ReactNode;
}

export interface MapPinProps extends Point {
  label: string;
  /** The side of `children`, which are centred on the position. */
  size: number;
  layer: number;
  /** How long it takes to reach a new position. With 0 it jumps. */
  glideMs: number;
  onPress?: (() => void) | undefined;
  children: ReactNode;
}

/** Draws the bundled tiles, filling its parent. Pins go inside the surface. */
export interface Maps {
  Surface: ComponentType<MapSurfaceProps>;
  Pin: ComponentType<MapPinProps>;
}
