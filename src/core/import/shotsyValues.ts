import type { InjectionSite, SymptomType } from '../entities';
import { splitWords } from './splitWords';

const SITE_WORDS: [InjectionSite, string[]][] = [
  ['abd_ul', ['stomach', 'upper', 'left']],
  ['abd_ur', ['stomach', 'upper', 'right']],
  ['abd_ll', ['stomach', 'lower', 'left']],
  ['abd_lr', ['stomach', 'lower', 'right']],
  ['thigh_l', ['thigh', 'left']],
  ['thigh_r', ['thigh', 'right']],
  ['arm_l', ['arm', 'left']],
  ['arm_r', ['arm', 'right']],
];

const SYMPTOM_TYPES_BY_NAME = new Map<string, SymptomType>([
  ['nausea', 'nausea'],
  ['constipation', 'constipation'],
  ['fatigue', 'fatigue'],
  ['food noise', 'food_noise'],
  ['headache', 'headache'],
  ['migraine', 'headache'],
  ['heartburn', 'reflux'],
  ['diarrhea', 'diarrhea'],
  ['vomiting', 'vomiting'],
  ['stomach pain', 'abdominal_pain'],
]);

/** Accepts either word order. Returns null for a site that is not one of the app's eight. */
export function toInjectionSite(siteName: string): InjectionSite | null {
  const words = splitWords(siteName);
  const match = SITE_WORDS.find(([, required]) => required.every((word) => words.includes(word)));
  return match?.[0] ?? null;
}

export function toSymptomType(symptomName: string): SymptomType {
  return SYMPTOM_TYPES_BY_NAME.get(splitWords(symptomName).join(' ')) ?? 'other';
}

/** Converts Shotsy's scale of 1 to 10 to the app's scale of 1 to 5. */
export function toSeverity(shotsySeverity: number): number {
  return Math.ceil(shotsySeverity / 2);
}
