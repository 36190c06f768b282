import type { Profile, WeightEntry } from '@/core/entities';
import { getRangeEndingOn, type LocalDate } from '@/core/localDate';
import { projectGoal, type GoalProjection } from '@/core/weight/goalProjection';
import { detectPlateau, type Plateau } from '@/core/weight/plateau';
import { calculateWeightRate, RATE_DAY_COUNT, type WeightRate } from '@/core/weight/weightRate';
import { calculateTrend, TREND_DAY_COUNT } from '@/core/weight/weightTrend';
import type { Database } from '@/db/database';
import { listDailyWeights } from '@/db/repositories/dailyTotalsRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { getLatestWeight } from '@/db/repositories/weightRepository';

export interface WeightSummary {
  profile: Profile;
  latestEntry: WeightEntry;
  /** The trend on the day of `latestEntry`. */
  trendKg: number;
  rate: WeightRate | null;
  plateau: Plateau | null;
  projection: GoalProjection;
}

/** Returns null when there is no weigh-in. */
export async function loadWeightSummary(
  database: Database,
  today: LocalDate,
): Promise<WeightSummary | null> {
  const [profile, latestEntry] = await Promise.all([
    getProfile(database),
    getLatestWeight(database),
  ]);
  if (!profile || !latestEntry) return null;

  const [recentDays, trendDays] = await Promise.all([
    listDailyWeights(database, getRangeEndingOn(today, RATE_DAY_COUNT)),
    listDailyWeights(database, getRangeEndingOn(latestEntry.localDate, TREND_DAY_COUNT)),
  ]);
  const trendKg = calculateTrend(trendDays, latestEntry.localDate) ?? latestEntry.weightKg;
  const rate = calculateWeightRate(recentDays, today);
  const plateau = detectPlateau(recentDays, today);
  const projection = projectGoal(profile, { trendKg, rate, isPlateau: plateau !== null }, today);
  return { profile, latestEntry, trendKg, rate, plateau, projection };
}
