import type { Insight } from '../entities';
import { calculateLowProteinG } from './candidates';
import { findPatterns } from './findPatterns';
import { buildLogDays, countLoggedDays, type InsightLog, type LogDay } from './logDays';
import { detectPlateau, PLATEAU_DAY_COUNT } from '../weight/plateau';

/** An insight that the log supports now, without its stored fields. */
export type Finding = Pick<Insight, 'kind' | 'symptomType' | 'figures' | 'evidenceDays'>;

export interface LogAnalysis {
  days: LogDay[];
  loggedDayCount: number;
  /** The patterns, strongest first, and then the plateau. */
  findings: Finding[];
}

export function analyzeLog(log: InsightLog): LogAnalysis {
  const days = buildLogDays(log);
  const lowProteinG = calculateLowProteinG(log.proteinTargetG);
  const findings: Finding[] = findPatterns(days, log.proteinTargetG).map(
    ({ kind, symptomType, table }) => ({
      kind,
      symptomType,
      figures: { ...table, ...(kind === 'protein' && { lowProteinG }) },
      evidenceDays: table.exposedDayCount + table.otherDayCount,
    }),
  );

  const plateau = detectPlateau(log.dailyWeights, log.today);
  if (plateau) {
    const { trendKg, changeKg, weighInCount } = plateau;
    findings.push({
      kind: 'plateau',
      symptomType: null,
      figures: { trendKg, changeKg, weighInCount },
      evidenceDays: PLATEAU_DAY_COUNT,
    });
  }
  return { days, loggedDayCount: countLoggedDays(days), findings };
}
