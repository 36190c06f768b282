import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseEntry } from '@/core/entities';
import { ListCard } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import type { ListRowProps } from '@/design/ListRow';
import { EntryListScreen } from '@/features/layout/EntryListScreen';
import { MedicationRow } from '@/features/medication/MedicationRow';
import { useMedicationName } from '@/features/medication/useMedicationName';
import { useMedicationsQuery } from '@/features/medication/useMedications';
import { useSheet } from '@/features/overlays/useSheet';
import { DoseReminderRow } from '@/features/reminders/ReminderRow';
import { useFormatters } from '@/i18n/useFormatters';

import { DoseSheet } from './DoseSheet';
import { LevelCard } from './LevelCard';
import { NextDoseCard } from './NextDoseCard';
import { useDoseMutations, useRecentDoses } from './useDoses';

export function DosesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDose } = useFormatters();
  const { openSheet } = useSheet();
  const { deleteEntry } = useDoseMutations();
  const getMedicationName = useMedicationName();
  const entries = useRecentDoses();
  const { data: medications = [] } = useMedicationsQuery();
  const isEmpty = entries.query.data?.length === 0;
  const addAction = { label: t('doses.add'), icon: Plus, onPress: () => openSheet(<DoseSheet />) };

  function getRowProps(entry: DoseEntry): ListRowProps {
    const medication = medications.find(({ id }) => id === entry.medicationId);
    const name = medication && getMedicationName(medication);
    return {
      title: formatDayAndTime({ instant: entry.takenAt, localDate: entry.localDate }),
      subtitle:
        name && entry.site
          ? t('doses.pair', { first: name, second: t(`doses.sites.${entry.site}`) })
          : name,
      note: entry.notes,
      value: formatDose(entry.doseMg),
      valueColor: 'dose',
      onPress: () => openSheet(<DoseSheet entry={entry} />),
    };
  }

  return (
    <EntryListScreen
      title={t('shell.screens.doses')}
      entries={entries}
      addAction={addAction}
      header={
        <>
          {!isEmpty && <NextDoseCard />}
          {!isEmpty && <LevelCard />}
          <ListCard>
            <MedicationRow />
            <DoseReminderRow />
          </ListCard>
        </>
      }
      emptyState={
        <EmptyState
          title={t('doses.emptyTitle')}
          message={t('doses.emptyMessage')}
          action={addAction}
        />
      }
      getRowProps={getRowProps}
      onDelete={deleteEntry}
    />
  );
}
