import type { CoachMood } from '../coachMood';
import type { LocalDate } from '../localDate';
import type { CoachFacts } from './coachFacts';

/** Local hours. */
export const AFTERNOON_START_HOUR = 12;
export const EVENING_START_HOUR = 19;

const CARE_TEAM_TOPICS = ['safety', 'symptom', 'medication'] as const;

type CareTeamTopic = (typeof CARE_TEAM_TOPICS)[number];
export type CoachTopic = CareTeamTopic | 'nutrition' | 'water' | 'weight' | 'habit';

/** Every message on such a topic ends with "talk to your care team". */
export function isCareTeamTopic(topic: CoachTopic): topic is CareTeamTopic {
  return CARE_TEAM_TOPICS.some((careTeamTopic) => careTeamTopic === topic);
}

export type CoachAction =
  | 'logDose'
  | 'logMeal'
  | 'logSymptom'
  | 'logWater'
  | 'logWeight'
  | 'openAchievements'
  | 'openBackup'
  | 'openInsights'
  | 'openRecipes'
  | 'openWeight'
  | 'showUrgentSigns';

/** The user's own values that fill a template. */
export interface CoachFigures {
  count?: number;
  date?: LocalDate;
  doseMg?: number;
  foodName?: string;
  kcal?: number;
  proteinG?: number;
  waterMl?: number;
  weightKg?: number;
}

export interface Situation {
  /** Also the key of its template. */
  id: string;
  topic: CoachTopic;
  mood: CoachMood;
  action?: CoachAction;
  /** Returns the template's figures, or null when the situation does not apply. */
  match(facts: CoachFacts): CoachFigures | null;
}
