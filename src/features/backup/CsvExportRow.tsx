import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/design/Icon';
import { ListRow } from '@/design/ListRow';
import { useToast } from '@/features/overlays/useToast';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { BusyIndicator } from './BusyIndicator';
import { exportCsv, type CsvLogName } from './exportCsv';
import { LOG_APPEARANCE } from './logAppearance';
import { useDataTask } from './useDataTask';

export function CsvExportRow({ logName }: { logName: CsvLogName }): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const services = useServices();
  const showToast = useToast();
  const { labelKey, icon, tone } = LOG_APPEARANCE[logName];
  const task = useDataTask({
    run: () => exportCsv(services, logName, t, units),
    onError: () => showToast({ message: t('backup.exportFailed'), isError: true }),
  });
  return (
    <ListRow
      title={t(labelKey)}
      icon={icon}
      tone={tone}
      trailing={
        task.isRunning ? <BusyIndicator /> : <Icon icon={Share} color="secondaryText" size={18} />
      }
      onPress={() => task.start()}
    />
  );
}
