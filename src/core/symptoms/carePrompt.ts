import type { SymptomEntry, SymptomType } from '../entities';

/** These can signal pancreatitis or dehydration, so they prompt one severity level earlier. */
const HIGH_RISK_TYPES: readonly SymptomType[] = ['vomiting', 'diarrhea', 'abdominal_pain'];

export function needsCarePrompt({
  type,
  severity,
}: Pick<SymptomEntry, 'type' | 'severity'>): boolean {
  return severity >= (HIGH_RISK_TYPES.includes(type) ? 4 : 5);
}
