import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countPlannedEntries } from '@/core/import/importPlan';
import type { ImportAnswers } from '@/core/import/planImport';
import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { BusyIndicator } from '@/features/backup/BusyIndicator';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { goBack } from '@/features/layout/ScreenHeader';

import { ImportQuestions } from './ImportQuestions';
import type { AnalyzedFile } from './pickImportFile';
import { PreviewSummary } from './PreviewSummary';
import { SkippedRows } from './SkippedRows';
import { useAddImportedEntries, useImportPreviewQuery } from './useImport';

interface ImportReviewProps {
  file: AnalyzedFile;
  isPicking: boolean;
  onPickFile(): void;
}

export function ImportReview({ file, isPicking, onPickFile }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [isAdding, setIsAdding] = useState(false);
  const previewQuery = useImportPreviewQuery(file, answers);
  const addImportedEntries = useAddImportedEntries();
  // The placeholder is the preview for the previous answers.
  const entries = previewQuery.isPlaceholderData ? null : previewQuery.data;

  async function addEntries(): Promise<void> {
    if (!entries) return;
    setIsAdding(true);
    const isAdded = await addImportedEntries(entries);
    setIsAdding(false);
    if (isAdded) goBack();
  }

  return (
    <Screen
      title={t('importer.title')}
      footer={
        entries && countPlannedEntries(entries) === 0 && !isAdding ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <Button
            label={t('importer.add')}
            isDisabled={!entries}
            isBusy={isAdding}
            onPress={addEntries}
          />
        )
      }
    >
      <ListCard>
        <ListRow
          icon={FileText}
          tone="neutral"
          title={file.name}
          subtitle={t('importer.chooseAnother')}
          trailing={isPicking && <BusyIndicator />}
          hasChevron={!isPicking}
          onPress={onPickFile}
        />
      </ListCard>
      <ImportQuestions analysis={file.analysis} answers={answers} onChange={setAnswers} />
      <QueryContent query={previewQuery} skeletonHeight={120}>
        {(preview) =>
          preview && (
            <>
              <PreviewSummary preview={preview} />
              {preview.skippedRows.length > 0 && <SkippedRows rows={preview.skippedRows} />}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
