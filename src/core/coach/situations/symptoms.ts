import type { SymptomType } from '../../entities';
import { MS_PER_HOUR } from '../../localDate';
import type { Situation } from '../situation';

const RECENT_SYMPTOM_MS = 12 * MS_PER_HOUR;

function matchRecentSymptom(symptomType: SymptomType): Situation['match'] {
  return ({ symptoms, now }) => {
    const isRecent = symptoms.some(
      ({ type, at }) => type === symptomType && now.getTime() - Date.parse(at) < RECENT_SYMPTOM_MS,
    );
    return isRecent ? {} : null;
  };
}

const SHARED_FIELDS = { topic: 'symptom', mood: 'caring' } as const;

export const SYMPTOM_SITUATIONS = [
  {
    ...SHARED_FIELDS,
    id: 'abdominalPain',
    action: 'showUrgentSigns',
    match: matchRecentSymptom('abdominal_pain'),
  },
  { ...SHARED_FIELDS, id: 'vomiting', action: 'logWater', match: matchRecentSymptom('vomiting') },
  { ...SHARED_FIELDS, id: 'diarrhea', action: 'logWater', match: matchRecentSymptom('diarrhea') },
  { ...SHARED_FIELDS, id: 'nausea', match: matchRecentSymptom('nausea') },
  { ...SHARED_FIELDS, id: 'reflux', match: matchRecentSymptom('reflux') },
  {
    ...SHARED_FIELDS,
    id: 'constipation',
    action: 'logWater',
    match: matchRecentSymptom('constipation'),
  },
  { ...SHARED_FIELDS, id: 'headache', action: 'logWater', match: matchRecentSymptom('headache') },
  { ...SHARED_FIELDS, id: 'fatigue', mood: 'resting', match: matchRecentSymptom('fatigue') },
  {
    ...SHARED_FIELDS,
    id: 'foodNoise',
    action: 'openRecipes',
    match: matchRecentSymptom('food_noise'),
  },
] as const satisfies readonly Situation[];
