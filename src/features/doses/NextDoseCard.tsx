import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDoseStatus, type DoseStatus } from '@/core/doses/doseSchedule';
import type { Medication } from '@/core/entities';
import { countDaysBetween, toTimestamp } from '@/core/localDate';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';
import { QueryContent } from '@/features/layout/QueryContent';
import type { DoseSchedule } from '@/features/medication/loadDoseSchedule';
import { useMedicationSummary } from '@/features/medication/useMedicationName';
import { useDoseScheduleQuery } from '@/features/medication/useMedications';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { DoseSheet } from './DoseSheet';
import { useSaveDose } from './useSaveDose';

const CARD_HEIGHT = 76;

/** An injection opens the prefilled sheet. A pill needs no site, so one tap saves it. */
function LogDoseButton({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { openSheet } = useSheet();
  const saveDose = useSaveDose(medication);

  function savePill(): void {
    const { instant, localDate } = toTimestamp(clock.getNow());
    void saveDose({
      id: createId(),
      medicationId: medication.id,
      takenAt: instant,
      localDate,
      doseMg: medication.currentDoseMg,
      site: null,
      notes: '',
    });
  }

  const isPill = medication.form === 'pill';
  return (
    <Button
      label={t(isPill ? 'doses.pillTaken' : 'doses.log')}
      isCompact
      onPress={isPill ? savePill : () => openSheet(<DoseSheet />)}
      style={styles.button}
    />
  );
}

function useStatusTitle(status: DoseStatus, isPill: boolean): string {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatters();
  switch (status.kind) {
    case 'first':
      return t('doses.status.first');
    case 'due':
      return t(isPill ? 'doses.status.pillDue' : 'doses.status.due');
    case 'overdue':
      return t('doses.status.overdue', { date: formatDate(status.dueDate, 'monthDay') });
    case 'takenToday':
      return t(isPill ? 'doses.status.pillTaken' : 'doses.status.taken');
    case 'upcoming': {
      const count = countDaysBetween(today, status.dueDate);
      return count === 1 ? t('doses.status.tomorrow') : t('doses.status.upcoming', { count });
    }
  }
}

function ScheduleCard({ medication, lastDose }: DoseSchedule): ReactElement {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatters();
  const summarizeMedication = useMedicationSummary();
  const status = getDoseStatus(lastDose, medication, today);
  const title = useStatusTitle(status, medication.form === 'pill');
  const icon = status.kind === 'takenToday' ? Check : METRIC_ICONS[medication.form];

  return (
    <Card>
      <Row gap="sm" wraps>
        <Row style={styles.summary}>
          <IconTile icon={icon} tone="dose" />
          <Column gap="none" fills>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {summarizeMedication(medication)}
            </Text>
          </Column>
        </Row>
        {status.kind === 'takenToday' || status.kind === 'upcoming' ? (
          <Tag
            label={t('doses.status.nextDate', { date: formatDate(status.dueDate, 'monthDay') })}
            tone="dose"
          />
        ) : (
          <LogDoseButton medication={medication} />
        )}
      </Row>
    </Card>
  );
}

export function NextDoseCard(): ReactElement {
  return (
    <QueryContent query={useDoseScheduleQuery()} skeletonHeight={CARD_HEIGHT}>
      {(schedule) => schedule && <ScheduleCard {...schedule} />}
    </QueryContent>
  );
}

/** The button fills its own line when less than `flexBasis` remains beside it. */
const styles = StyleSheet.create({
  summary: { flexGrow: 1000, flexBasis: 170 },
  button: { flexGrow: 1 },
});
