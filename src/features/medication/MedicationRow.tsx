import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design/ListRow';
import { useSheet } from '@/features/overlays/useSheet';

import { MedicationSheet } from './MedicationSheet';
import { describeInterval, getMedicationName } from './medicationText';
import { useCurrentMedicationQuery } from './useMedications';

/** Shows the current medication and opens its sheet. */
export function MedicationRow(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { data: medication } = useCurrentMedicationQuery();

  return (
    <ListRow
      icon={BriefcaseMedical}
      tone="dose"
      title={t('medication.title')}
      subtitle={medication ? describeInterval(t, medication.intervalDays) : undefined}
      value={medication ? getMedicationName(t, medication) : undefined}
      hasChevron
      onPress={() => openSheet(<MedicationSheet />)}
    />
  );
}
