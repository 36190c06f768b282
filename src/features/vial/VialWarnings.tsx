import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareWithCurrentDose, type VialResult } from '@/core/vial/vialCalculation';
import { Notice } from '@/design/Notice';
import { useCurrentMedicationQuery } from '@/features/medication/useMedications';
import { useFormatters } from '@/i18n/useFormatters';

function Warning({ message }: { message: string }): ReactElement {
  return <Notice tone="calories" icon={TriangleAlert} message={message} isAlert />;
}

export function DoseChangeWarning({ doseMg }: { doseMg: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDose } = useFormatters();
  const { data: medication } = useCurrentMedicationQuery();
  if (!medication) return null;
  const direction = compareWithCurrentDose(doseMg, medication.currentDoseMg);
  if (!direction) return null;
  const dose = formatDose(medication.currentDoseMg);
  return <Warning message={t(`vial.doseChange.${direction}`, { dose })} />;
}

export function BetweenMarksWarning({ result }: { result: VialResult }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (result.status !== 'fits' || !result.adjacentMarks) return null;
  const { lower, upper } = result.adjacentMarks;
  return (
    <Warning
      message={t('vial.betweenMarks', { lower: formatNumber(lower), upper: formatNumber(upper) })}
    />
  );
}
