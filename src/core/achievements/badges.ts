import type { DailyWeight } from '../dailyTotals';
import type { DateRange, LocalDate } from '../localDate';
import { roundToDecimals } from '../numbers';
import { countStreakDays, findCurrentStreak, findStreakMilestoneDate } from './streak';

export const STREAK_BADGE_DAY_COUNTS = [7, 30, 100] as const;
const PROTEIN_BADGE_DAY_COUNT = 7;
export const WEIGHT_BADGE_STEP_KG = 5;
/** Matches the displayed precision, so that 11 lb (4.99 kg) counts as 5 kg. */
const LOSS_DECIMAL_COUNT = 1;

export type BadgeKind = 'first_dose' | 'streak' | 'protein' | 'weight';
type WeightRecord = Pick<DailyWeight, 'localDate' | 'weightKg'>;

/** Aggregates over the whole log. Every list is ordered oldest first. */
export interface LogSummary {
  firstDoseDate: LocalDate | null;
  loggingStreaks: DateRange[];
  proteinStreaks: DateRange[];
  /** The first daily weight, then each one that is lower than all before it. */
  recordLowWeights: WeightRecord[];
  latestWeightKg: number | null;
}

export interface BadgeStatus {
  /** The value of `Badge.code`. */
  code: string;
  kind: BadgeKind;
  /** In doses, days or kg, according to `kind`. */
  threshold: number;
  /** The current value in the unit of `threshold`, from 0 to `threshold`. */
  progress: number;
  earnedDate: LocalDate | null;
}

function buildBadgeStatus(
  kind: BadgeKind,
  threshold: number,
  currentValue: number,
  earnedDate: LocalDate | null,
): BadgeStatus {
  const code = kind === 'first_dose' ? kind : `${kind}_${threshold}`;
  const progress = earnedDate ? threshold : Math.max(0, currentValue);
  return { code, kind, threshold, progress, earnedDate };
}

function getStreakBadge(
  kind: 'streak' | 'protein',
  dayCount: number,
  streaks: readonly DateRange[],
  today: LocalDate,
): BadgeStatus {
  const currentDayCount = countStreakDays(findCurrentStreak(streaks, today));
  const earnedDate = findStreakMilestoneDate(streaks, dayCount);
  return buildBadgeStatus(kind, dayCount, currentDayCount, earnedDate);
}

/** Returns each earned weight badge, and the next one unless it lies below `goalWeightKg`. */
function listWeightBadges(summary: LogSummary, goalWeightKg: number): BadgeStatus[] {
  const { recordLowWeights, latestWeightKg } = summary;
  if (latestWeightKg === null || recordLowWeights.length === 0) {
    return [buildBadgeStatus('weight', WEIGHT_BADGE_STEP_KG, 0, null)];
  }
  const calculateLoss = (weightKg: number): number =>
    roundToDecimals(recordLowWeights[0].weightKg - weightKg, LOSS_DECIMAL_COUNT);
  const badges: BadgeStatus[] = [];
  for (let lossKg = WEIGHT_BADGE_STEP_KG; ; lossKg += WEIGHT_BADGE_STEP_KG) {
    const record = recordLowWeights.find(({ weightKg }) => calculateLoss(weightKg) >= lossKg);
    if (record || lossKg <= calculateLoss(goalWeightKg)) {
      const earnedDate = record?.localDate ?? null;
      badges.push(buildBadgeStatus('weight', lossKg, calculateLoss(latestWeightKg), earnedDate));
    }
    if (!record) return badges;
  }
}

/** Derives every badge from the log alone, so that correcting an entry also corrects its badges. */
export function listBadgeStatuses(
  summary: LogSummary,
  goalWeightKg: number,
  today: LocalDate,
): BadgeStatus[] {
  return [
    buildBadgeStatus('first_dose', 1, 0, summary.firstDoseDate),
    getStreakBadge('protein', PROTEIN_BADGE_DAY_COUNT, summary.proteinStreaks, today),
    ...STREAK_BADGE_DAY_COUNTS.map((dayCount) =>
      getStreakBadge('streak', dayCount, summary.loggingStreaks, today),
    ),
    ...listWeightBadges(summary, goalWeightKg),
  ];
}
