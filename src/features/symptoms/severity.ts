import type { TFunction } from 'i18next';

import { SEVERITY_LEVELS } from '@/core/entities';

export function getSeverityName(t: TFunction, severity: number): string {
  return t(`symptoms.severities.${SEVERITY_LEVELS[severity - 1]}`);
}
