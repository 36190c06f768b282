import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { needsCarePrompt } from '@/core/symptoms/carePrompt';
import { EmptyState } from '@/design/EmptyState';
import { Tag } from '@/design/Tag';
import { EntryListScreen } from '@/features/layout/EntryListScreen';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { CareNotice } from './CareNotice';
import { getSeverityName } from './severity';
import { SymptomSheet } from './SymptomSheet';
import { SymptomSummaryCard } from './SymptomSummaryCard';
import { useRecentSymptoms, useSymptomMutations, useSymptomSummaryQuery } from './useSymptoms';

export function SymptomsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, today } = useFormatters();
  const { openSheet } = useSheet();
  const { deleteEntry } = useSymptomMutations();
  const entries = useRecentSymptoms();
  const { data: dayCounts = [] } = useSymptomSummaryQuery();
  const needsCare = entries.query.data?.some(
    (entry) => entry.localDate === today && needsCarePrompt(entry),
  );
  const addAction = {
    label: t('symptoms.add'),
    icon: Plus,
    onPress: () => openSheet(<SymptomSheet />),
  };

  return (
    <EntryListScreen
      title={t('shell.screens.symptoms')}
      entries={entries}
      addAction={addAction}
      header={
        dayCounts.length > 0 && (
          <>
            {needsCare && <CareNotice />}
            <SymptomSummaryCard dayCounts={dayCounts} />
          </>
        )
      }
      emptyState={
        <EmptyState
          title={t('symptoms.emptyTitle')}
          message={t('symptoms.emptyMessage')}
          action={addAction}
        />
      }
      getRowProps={(entry) => ({
        title: t(`symptoms.types.${entry.type}`),
        subtitle: formatDayAndTime({ instant: entry.at, localDate: entry.localDate }),
        note: entry.notes,
        tag: (
          <Tag
            label={getSeverityName(t, entry.severity)}
            tone={entry.severity >= 3 ? 'symptom' : 'neutral'}
          />
        ),
        onPress: () => openSheet(<SymptomSheet entry={entry} />),
      })}
      onDelete={deleteEntry}
    />
  );
}
