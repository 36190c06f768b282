import type { TFunction } from 'i18next';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { Tully } from '@/design/coach/Tully';
import { Column } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { Screen } from '@/features/layout/Screen';

import type { ImportFailure } from './pickImportFile';

interface ImportIntroProps {
  /** Why the last file was refused. */
  failure: ImportFailure | null;
  isPicking: boolean;
  onPickFile(): void;
}

function getFailureMessage(t: TFunction, failure: ImportFailure): string {
  switch (failure.status) {
    case 'unreadable':
      return t('backup.failures.unreadable');
    case 'invalid_quotes':
      return t('importer.refusals.invalid_quotes', { row: failure.rowNumber });
    default:
      return t(`importer.refusals.${failure.status}`);
  }
}

export function ImportIntro({ failure, isPicking, onPickFile }: ImportIntroProps): ReactElement {
  const { t } = useTranslation();
  const buttonLabel = t(failure ? 'importer.chooseAnother' : 'importer.chooseFile');
  return (
    <Screen
      title={t('importer.title')}
      footer={<Button label={buttonLabel} isBusy={isPicking} onPress={onPickFile} />}
    >
      <Column align="center" gap="sm" style={styles.hero}>
        <Tully mood={failure ? 'caring' : 'calm'} width={132} />
        <Column role={failure ? 'alert' : undefined} aria-live="polite" gap="sm">
          <Text role="heading" variant="title" isCentered>
            {t(failure ? 'importer.refusedTitle' : 'importer.introTitle')}
          </Text>
          <Text color={failure ? 'text' : 'secondaryText'} isCentered>
            {failure ? getFailureMessage(t, failure) : t('importer.introMessage')}
          </Text>
        </Column>
      </Column>
      <ListCard>
        <ListRow
          icon={METRIC_ICONS.injection}
          tone="dose"
          title={t('importer.sources.shotsyTitle')}
          subtitle={t('importer.sources.shotsyHint')}
        />
        <ListRow
          icon={METRIC_ICONS.weight}
          title={t('importer.sources.scalesTitle')}
          subtitle={t('importer.sources.scalesHint')}
        />
        <ListRow
          icon={FileSpreadsheet}
          tone="neutral"
          title={t('importer.sources.spreadsheetTitle')}
          subtitle={t('importer.sources.spreadsheetHint')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { padding: spacing.lg } });
