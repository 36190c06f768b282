import type { TFunction } from 'i18next';

export const SEVERITY_LEVELS = [1, 2, 3, 4, 5] as const;

export function getSeverityName(t: TFunction, severity: number): string {
  return t(`symptoms.severities.${SEVERITY_LEVELS[severity - 1]}`);
}
