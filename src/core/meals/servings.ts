import { LIMITS } from '../limits';
import { clamp } from '../numbers';

/** Returns the next multiple of the step in `direction`: quarters up to 1 serving, then halves. */
export function stepServings(servings: number, direction: 1 | -1): number {
  const usesQuarters = direction === 1 ? servings < 1 : servings <= 1;
  const step = usesQuarters ? 0.25 : 0.5;
  const stepCount =
    direction === 1 ? Math.floor(servings / step) + 1 : Math.ceil(servings / step) - 1;
  return clamp(stepCount * step, LIMITS.servings);
}
