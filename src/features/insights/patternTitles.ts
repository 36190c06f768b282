import type { ParseKeys } from 'i18next';

import type { SymptomType } from '@/core/entities';
import type { PatternKind } from '@/core/insights/candidates';

/** One whole sentence for each candidate, since a symptom's name inflects in many languages. */
export const PATTERN_TITLE_KEYS: Record<PatternKind, Partial<Record<SymptomType, ParseKeys>>> = {
  hydration: {
    fatigue: 'insights.titles.hydrationFatigue',
    headache: 'insights.titles.hydrationHeadache',
    constipation: 'insights.titles.hydrationConstipation',
  },
  protein: {
    fatigue: 'insights.titles.proteinFatigue',
    food_noise: 'insights.titles.proteinFoodNoise',
  },
  symptom_dose: {
    nausea: 'insights.titles.doseNausea',
    constipation: 'insights.titles.doseConstipation',
    fatigue: 'insights.titles.doseFatigue',
    headache: 'insights.titles.doseHeadache',
    reflux: 'insights.titles.doseReflux',
    diarrhea: 'insights.titles.doseDiarrhea',
    vomiting: 'insights.titles.doseVomiting',
    abdominal_pain: 'insights.titles.doseAbdominalPain',
  },
  food_noise: { food_noise: 'insights.titles.foodNoise' },
};
