import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countPlannedEntries } from '@/core/import/importPlan';
import type { LocalDate } from '@/core/localDate';
import { ListCard } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ListRow } from '@/design/ListRow';
import { Notice } from '@/design/Notice';
import { LOG_APPEARANCE } from '@/features/backup/logAppearance';
import { useFormatters } from '@/i18n/useFormatters';

import type { ImportPreview } from './useImport';

interface SummaryRowProps<Entry> {
  logName: 'doses' | 'weights' | 'symptoms';
  /** Oldest first, and not empty. */
  entries: Entry[];
  formatValue(entry: Entry): string;
}

function SummaryRow<Entry extends { localDate: LocalDate }>({
  logName,
  entries,
  formatValue,
}: SummaryRowProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatNumber } = useFormatters();
  const { labelKey, icon, tone } = LOG_APPEARANCE[logName];
  const latestEntry = entries[entries.length - 1];
  const startDate = entries[0].localDate;
  const endDate = latestEntry.localDate;
  return (
    <ListRow
      title={t(labelKey)}
      icon={icon}
      tone={tone}
      subtitle={
        startDate === endDate ? formatDate(endDate) : formatDateRange({ startDate, endDate })
      }
      note={t('importer.latestEntry', { value: formatValue(latestEntry) })}
      value={formatNumber(entries.length)}
    />
  );
}

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatDose, formatWeight } = useFormatters();
  const { doses, weights, symptoms, duplicateCount } = preview;
  const duplicatesMessage = t('importer.duplicates', { count: duplicateCount });

  if (countPlannedEntries(preview) === 0) {
    return (
      <EmptyState
        title={t('importer.nothingNewTitle')}
        message={duplicateCount > 0 ? duplicatesMessage : t('importer.noEntries')}
      />
    );
  }
  return (
    <>
      <ListCard title={t('importer.previewTitle')}>
        {doses.length > 0 && (
          <SummaryRow
            logName="doses"
            entries={doses}
            formatValue={(dose) => formatDose(dose.doseMg)}
          />
        )}
        {weights.length > 0 && (
          <SummaryRow
            logName="weights"
            entries={weights}
            formatValue={(weight) => formatWeight(weight.weightKg)}
          />
        )}
        {symptoms.length > 0 && (
          <SummaryRow
            logName="symptoms"
            entries={symptoms}
            formatValue={(symptom) => t(`symptoms.types.${symptom.type}`)}
          />
        )}
      </ListCard>
      {duplicateCount > 0 && <Notice icon={CircleCheck} message={duplicatesMessage} />}
    </>
  );
}
