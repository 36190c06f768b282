import type { Photo } from '../entities';
import { countDaysBetween } from '../localDate';

/** A photo or a weigh-in. */
export type ProgressPoint = Pick<Photo, 'date' | 'localDate' | 'weightKg'>;

export interface Progress {
  dayCount: number;
  /** Negative for a loss. Null when either point has no weight. */
  changeKg: number | null;
}

/** Measures from the earlier to the later point, in whichever order they are passed. */
export function measureProgress(first: ProgressPoint, second: ProgressPoint): Progress {
  const [start, end] = first.date <= second.date ? [first, second] : [second, first];
  return {
    dayCount: Math.abs(countDaysBetween(start.localDate, end.localDate)),
    changeKg:
      start.weightKg === null || end.weightKg === null ? null : end.weightKg - start.weightKg,
  };
}
