import { isPraiseUnsafe } from './cautions';
import { deriveCoachFacts, type CoachLog } from './coachFacts';
import type { CoachFigures, Situation } from './situation';
import {
  FALLBACK_SITUATIONS,
  GREETING_SITUATIONS,
  HABIT_EVENT_SITUATIONS,
  HABIT_NOTE_SITUATIONS,
} from './situations/habits';
import { DOSE_ACTION_SITUATIONS, DOSE_NOTE_SITUATIONS } from './situations/medication';
import { PROTEIN_SITUATIONS, UNDER_FLOOR_SITUATIONS } from './situations/nutrition';
import { SAFETY_SITUATIONS } from './situations/safety';
import { SYMPTOM_SITUATIONS } from './situations/symptoms';
import { WATER_SITUATIONS } from './situations/water';
import {
  WEIGHT_CHANGE_SITUATIONS,
  WEIGHT_EVENT_SITUATIONS,
  WEIGHT_NOTE_SITUATIONS,
} from './situations/weight';

/** Highest priority first. */
export const SITUATIONS = [
  ...SAFETY_SITUATIONS,
  ...SYMPTOM_SITUATIONS,
  ...GREETING_SITUATIONS,
  ...UNDER_FLOOR_SITUATIONS,
  ...DOSE_ACTION_SITUATIONS,
  ...WEIGHT_EVENT_SITUATIONS,
  ...HABIT_EVENT_SITUATIONS,
  ...WATER_SITUATIONS,
  ...WEIGHT_CHANGE_SITUATIONS,
  ...PROTEIN_SITUATIONS,
  ...HABIT_NOTE_SITUATIONS,
  ...DOSE_NOTE_SITUATIONS,
  ...WEIGHT_NOTE_SITUATIONS,
  ...FALLBACK_SITUATIONS,
] as const;

export type SituationId = (typeof SITUATIONS)[number]['id'];

export interface CoachMessage extends Omit<Situation, 'match'> {
  id: SituationId;
  figures: CoachFigures;
}

function isFallback({ id }: CoachMessage): boolean {
  return FALLBACK_SITUATIONS.some((situation) => situation.id === id);
}

/** Returns at least one message: the first match of each topic, highest priority first. */
export function selectCoachMessages(log: CoachLog): CoachMessage[] {
  const facts = deriveCoachFacts(log);
  const allowsPraise = !isPraiseUnsafe(facts);
  const messages: CoachMessage[] = [];
  for (const { match, ...situation } of SITUATIONS) {
    if (messages.some(({ topic }) => topic === situation.topic)) continue;
    if (situation.mood === 'celebrating' && !allowsPraise) continue;
    const figures = match(facts);
    if (figures) messages.push({ ...situation, figures });
  }
  return messages.filter((message, index) => index === 0 || !isFallback(message));
}
