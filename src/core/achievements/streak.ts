import { addDays, countRangeDays, type DateRange, type LocalDate } from '../localDate';

// A streak is a maximal range of consecutive days. Lists of streaks are ordered oldest first.

export function countStreakDays(streak: DateRange | null): number {
  return streak ? countRangeDays(streak) : 0;
}

/**
 * An empty `today` does not end a streak. Neither does westward travel, after which the latest
 * entry can have tomorrow's date. Later days, which a clock that was set back leaves, do not count.
 */
export function findCurrentStreak(
  streaks: readonly DateRange[],
  today: LocalDate,
): DateRange | null {
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const streak = streaks.find(
    ({ startDate, endDate }) => endDate >= yesterday && startDate <= tomorrow,
  );
  if (!streak) return null;
  return streak.endDate > tomorrow ? { ...streak, endDate: tomorrow } : streak;
}

export function getBestStreakLength(streaks: readonly DateRange[]): number {
  return streaks.reduce((best, streak) => Math.max(best, countStreakDays(streak)), 0);
}

/** Returns the first date on which a streak was `dayCount` days long. */
export function findStreakMilestoneDate(
  streaks: readonly DateRange[],
  dayCount: number,
): LocalDate | null {
  const streak = streaks.find((candidate) => countStreakDays(candidate) >= dayCount);
  return streak ? addDays(streak.startDate, dayCount - 1) : null;
}
