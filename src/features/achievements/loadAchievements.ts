import { listBadgeStatuses, type BadgeStatus } from '@/core/achievements/badges';
import {
  countStreakDays,
  findCurrentStreak,
  getBestStreakLength,
} from '@/core/achievements/streak';
import type { Profile } from '@/core/entities';
import {
  DAYS_PER_WEEK,
  getRangeEndingOn,
  isInRange,
  listDates,
  type LocalDate,
} from '@/core/localDate';
import type { Database } from '@/db/database';
import { getLogSummary } from '@/db/repositories/badgeRepository';

export type AchievementTargets = Pick<Profile, 'proteinTargetG' | 'goalWeightKg'>;

export interface Achievements {
  currentStreakDayCount: number;
  bestStreakDayCount: number;
  /** The 7 days that end today. */
  recentDays: { localDate: LocalDate; isLogged: boolean }[];
  badges: BadgeStatus[];
}

export async function loadAchievements(
  database: Database,
  targets: AchievementTargets,
  today: LocalDate,
): Promise<Achievements> {
  const summary = await getLogSummary(database, targets.proteinTargetG);
  const streaks = summary.loggingStreaks;
  return {
    currentStreakDayCount: countStreakDays(findCurrentStreak(streaks, today)),
    bestStreakDayCount: getBestStreakLength(streaks),
    recentDays: listDates(getRangeEndingOn(today, DAYS_PER_WEEK)).map((localDate) => ({
      localDate,
      isLogged: streaks.some((streak) => isInRange(localDate, streak)),
    })),
    badges: listBadgeStatuses(summary, targets.goalWeightKg, today),
  };
}
