import { LOW_WATER_ML } from '../../insights/candidates';
import type { LocalDate } from '../../localDate';
import type { CoachFacts } from '../coachFacts';
import {
  AFTERNOON_START_HOUR,
  EVENING_START_HOUR,
  type CoachFigures,
  type Situation,
} from '../situation';

/** A day without water entries is unknown, so it never matches. */
function matchWaterBelow(
  { dailyWater }: CoachFacts,
  localDate: LocalDate,
  thresholdMl: number,
): CoachFigures | null {
  const day = dailyWater.find((candidate) => candidate.localDate === localDate);
  return day && day.ml < thresholdMl ? { waterMl: day.ml } : null;
}

export const WATER_SITUATIONS = [
  {
    id: 'lowWaterToday',
    topic: 'water',
    mood: 'thirsty',
    action: 'logWater',
    match: (facts) => {
      if (facts.hour < AFTERNOON_START_HOUR) return null;
      const thresholdMl = facts.hour < EVENING_START_HOUR ? LOW_WATER_ML / 2 : LOW_WATER_ML;
      return matchWaterBelow(facts, facts.today, thresholdMl);
    },
  },
  {
    id: 'lowWaterYesterday',
    topic: 'water',
    mood: 'thirsty',
    action: 'logWater',
    match: (facts) =>
      facts.hour < AFTERNOON_START_HOUR &&
      !facts.dailyWater.some((day) => day.localDate === facts.today)
        ? matchWaterBelow(facts, facts.yesterday, LOW_WATER_ML)
        : null,
  },
] as const satisfies readonly Situation[];
