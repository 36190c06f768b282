import type { Arrangement, Position } from './arrangements';
import type { CrockeryColor, FoodColor } from './foodColors';
import type { Shape } from './shapes';
import type { VesselKind } from './Vessel';

export type Layer = readonly [
  shape: Shape,
  color: FoodColor,
  arrangement: Arrangement,
  position: Position,
];

export interface Dish {
  vessel: readonly [kind: VesselKind, crockery: CrockeryColor, filling?: FoodColor];
  /** Drawn in order, so the last layer is on top. */
  layers: readonly Layer[];
}
