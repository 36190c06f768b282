import type { Insight } from '../entities';
import type { Finding } from './analyzeLog';

export interface MergedInsight extends Insight {
  /** False only for the free insight, which outlives its evidence. */
  isSupported: boolean;
}

/** A log has at most one insight for each kind and symptom. */
function getInsightId({ kind, symptomType }: Finding): string {
  return symptomType ? `${kind}:${symptomType}` : kind;
}

/**
 * Returns the insights to store and show: the free one, then the other `findings` in their order.
 * If none is free yet, the first pattern becomes free. A plateau never uses that allowance.
 */
export function mergeInsights(
  storedInsights: readonly Insight[],
  findings: readonly Finding[],
  now: Date,
): MergedInsight[] {
  const storedFreeInsight = storedInsights.find((insight) => insight.unlockedFree);
  const freeFinding = storedFreeInsight ?? findings.find(({ kind }) => kind !== 'plateau');
  const freeId = freeFinding && getInsightId(freeFinding);

  const insights = findings.map((finding): MergedInsight => {
    const id = getInsightId(finding);
    const storedInsight = storedInsights.find((insight) => insight.id === id);
    const createdAt = storedInsight?.createdAt ?? now.toISOString();
    return { ...finding, id, createdAt, unlockedFree: id === freeId, isSupported: true };
  });
  const freeInsight =
    insights.find((insight) => insight.unlockedFree) ??
    (storedFreeInsight && { ...storedFreeInsight, isSupported: false });
  const otherInsights = insights.filter((insight) => !insight.unlockedFree);
  return freeInsight ? [freeInsight, ...otherInsights] : otherInsights;
}

export function requiresPro({ kind, unlockedFree }: Insight): boolean {
  return kind !== 'plateau' && !unlockedFree;
}
