import { addDays, toDateAtTime, toLocalDate, type LocalDate } from '@/core/localDate';

import type { Persona } from './personas';
import type { Random } from './random';

const UNLOGGED_DAY_PROBABILITY = 0.04;
const LOW_WATER_PROBABILITY = 0.33;

export interface SampleDay {
  index: number;
  localDate: LocalDate;
  isToday: boolean;
  /** False on a day when the person did not open the app. */
  isLogged: boolean;
  isDoseDay: boolean;
  isLowOnWater: boolean;
  /** Returns the ISO instant of a time on this day, or the current one if that is earlier. */
  getInstant(hour: number, minute?: number): string;
}

/** Oldest first. Only the dates depend on `now`, so a log has the same patterns on any day. */
export function generateDays(
  { dayCount, streakDayCount, victories }: Persona,
  intervalDays: number,
  now: Date,
  random: Random,
): SampleDay[] {
  const today = toLocalDate(now);
  return Array.from({ length: dayCount + 1 }, (_, index) => {
    const daysAgo = dayCount - index;
    const localDate = addDays(today, -daysAgo);
    const isScheduled = daysAgo % intervalDays === 0;
    const hasFixedEntry =
      index === 0 || (isScheduled && intervalDays > 1) || victories.some(([day]) => day === index);
    const isSkipped =
      daysAgo === streakDayCount ||
      (daysAgo > streakDayCount && !hasFixedEntry && random.getBoolean(UNLOGGED_DAY_PROBABILITY));
    return {
      index,
      localDate,
      isToday: daysAgo === 0,
      isLogged: !isSkipped,
      isDoseDay: isScheduled && !isSkipped && daysAgo > 0,
      isLowOnWater: random.getBoolean(LOW_WATER_PROBABILITY),
      getInstant(hour, minute = 0) {
        const date = toDateAtTime(localDate, hour, minute);
        return (date < now ? date : now).toISOString();
      },
    };
  });
}
