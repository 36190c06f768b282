import { WEIGHT_BADGE_STEP_KG } from '../../achievements/badges';
import { addDays, DAYS_PER_WEEK } from '../../localDate';
import { roundToDecimals } from '../../numbers';
import { isAtCalorieFloor } from '../../profile/targets';
import { projectGoal } from '../../weight/goalProjection';
import { detectPlateau } from '../../weight/plateau';
import { calculateTrend } from '../../weight/weightTrend';
import type { CoachFacts } from '../coachFacts';
import type { CoachFigures, Situation } from '../situation';

const MIN_GAIN_KG = 0.5;
const MIN_STEADY_LOSS_KG_PER_WEEK = 0.2;

/** A trend lasts for weeks, so the coach mentions it only on the day of a weigh-in. */
function matchOnWeighInDay(
  match: (facts: CoachFacts, trendKg: number) => CoachFigures | null,
): Situation['match'] {
  return (facts) =>
    facts.hasWeighInToday && facts.trendKg !== null ? match(facts, facts.trendKg) : null;
}

/** Rounds to the displayed precision. */
function subtractWeights(firstKg: number, secondKg: number): number {
  return roundToDecimals(firstKg - secondKg, 1);
}

/** Matches when today's weigh-in took the trend past a multiple of 5 kg lost. */
function matchMilestone(facts: CoachFacts, trendKg: number): CoachFigures | null {
  const { dailyWeights, firstWeightKg, today } = facts;
  const previousDay = dailyWeights.findLast((day) => day.localDate < today);
  const previousTrendKg = previousDay ? calculateTrend(dailyWeights, previousDay.localDate) : null;
  if (firstWeightKg === null || previousTrendKg === null) return null;
  const [previousStepCount, stepCount] = [previousTrendKg, trendKg].map((weightKg) =>
    Math.floor(subtractWeights(firstWeightKg, weightKg) / WEIGHT_BADGE_STEP_KG),
  );
  return stepCount > Math.max(0, previousStepCount)
    ? { weightKg: subtractWeights(firstWeightKg, trendKg) }
    : null;
}

export const WEIGHT_EVENT_SITUATIONS = [
  {
    id: 'goalReached',
    topic: 'medication',
    mood: 'celebrating',
    action: 'openWeight',
    match: matchOnWeighInDay(({ profile, today }, trendKg) =>
      projectGoal(profile, { trendKg, rate: null, isPlateau: false }, today).status === 'reached'
        ? { weightKg: profile.goalWeightKg }
        : null,
    ),
  },
  {
    id: 'weightMilestone',
    topic: 'weight',
    mood: 'celebrating',
    action: 'openAchievements',
    match: matchOnWeighInDay(matchMilestone),
  },
] as const satisfies readonly Situation[];

export const WEIGHT_CHANGE_SITUATIONS = [
  {
    id: 'plateau',
    topic: 'weight',
    mood: 'calm',
    action: 'openInsights',
    match: matchOnWeighInDay(({ dailyWeights, today }, trendKg) =>
      detectPlateau(dailyWeights, today) ? { weightKg: trendKg } : null,
    ),
  },
  {
    id: 'weightGain',
    topic: 'weight',
    mood: 'caring',
    action: 'openWeight',
    match: matchOnWeighInDay(({ dailyWeights, today }, trendKg) => {
      const earlierTrendKg = calculateTrend(dailyWeights, addDays(today, -DAYS_PER_WEEK));
      const gainKg = subtractWeights(trendKg, earlierTrendKg ?? trendKg);
      return gainKg >= MIN_GAIN_KG ? { weightKg: gainKg } : null;
    }),
  },
] as const satisfies readonly Situation[];

export const WEIGHT_NOTE_SITUATIONS = [
  {
    id: 'goalAtFloor',
    topic: 'weight',
    mood: 'calm',
    match: matchOnWeighInDay(({ profile }) =>
      isAtCalorieFloor(profile) ? { kcal: profile.calorieGoal } : null,
    ),
  },
  {
    id: 'steadyLoss',
    topic: 'weight',
    mood: 'celebrating',
    action: 'openWeight',
    match: matchOnWeighInDay(({ kgPerWeek }) =>
      kgPerWeek !== null && -kgPerWeek >= MIN_STEADY_LOSS_KG_PER_WEEK
        ? { weightKg: -kgPerWeek }
        : null,
    ),
  },
  {
    id: 'weighInDue',
    topic: 'weight',
    mood: 'calm',
    action: 'logWeight',
    match: ({ trendKg }) => (trendKg === null ? {} : null),
  },
] as const satisfies readonly Situation[];
