import type { SymptomType } from '../../entities';
import { getRangeEndingOn, isInRange, MS_PER_DAY } from '../../localDate';
import { needsCarePrompt } from '../../symptoms/carePrompt';
import { isGoalBelowHealthyBmi } from '../../weight/goalProjection';
import { getFastLossKg, listDaysUnderFloor, wasYesterdayUnderFloor } from '../cautions';
import type { Situation } from '../situation';

const FLUID_LOSS_TYPES: readonly SymptomType[] = ['vomiting', 'diarrhea'];
const PERSISTENT_DAY_COUNT = 3;

export const SAFETY_SITUATIONS = [
  {
    id: 'severeSymptom',
    topic: 'safety',
    mood: 'caring',
    action: 'showUrgentSigns',
    match: ({ symptoms, now }) => {
      const lastDay = symptoms.filter(({ at }) => now.getTime() - Date.parse(at) < MS_PER_DAY);
      return lastDay.some(needsCarePrompt) ? {} : null;
    },
  },
  {
    id: 'persistentFluidLoss',
    topic: 'safety',
    mood: 'caring',
    action: 'showUrgentSigns',
    match: ({ symptoms, today }) => {
      // One extra day, so that the message stays while today has no entry yet.
      const range = getRangeEndingOn(today, PERSISTENT_DAY_COUNT + 1);
      const dates = symptoms
        .filter(
          ({ type, localDate }) => FLUID_LOSS_TYPES.includes(type) && isInRange(localDate, range),
        )
        .map(({ localDate }) => localDate);
      return new Set(dates).size >= PERSISTENT_DAY_COUNT ? {} : null;
    },
  },
  {
    id: 'fastLoss',
    topic: 'safety',
    mood: 'caring',
    action: 'openWeight',
    match: (facts) => {
      const weightKg = getFastLossKg(facts);
      return weightKg === null ? null : { weightKg };
    },
  },
  {
    id: 'underFloorOften',
    topic: 'safety',
    mood: 'caring',
    action: 'openRecipes',
    match: (facts) =>
      wasYesterdayUnderFloor(facts) && listDaysUnderFloor(facts).length >= PERSISTENT_DAY_COUNT
        ? { kcal: facts.floorKcal }
        : null,
  },
  {
    id: 'goalTooLow',
    topic: 'safety',
    mood: 'caring',
    match: ({ profile, hasWeighInToday }) =>
      hasWeighInToday && isGoalBelowHealthyBmi(profile) ? { weightKg: profile.goalWeightKg } : null,
  },
] as const satisfies readonly Situation[];
