import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  countPlannedEntries,
  type ImportPlan,
  type PlannedEntries,
} from '@/core/import/importPlan';
import { planImport, type ImportAnswers } from '@/core/import/planImport';
import type { Database } from '@/db/database';
import {
  addImportedEntries,
  findNewEntries,
  undoImport,
  type ImportReceipt,
} from '@/db/repositories/importRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { useServices } from '@/services/useServices';

import type { AnalyzedFile } from './pickImportFile';

export interface ImportPreview extends ImportPlan {
  /** Valid entries that the log already has. They are not in the plan. */
  duplicateCount: number;
}

async function loadPreview(
  database: Database,
  file: AnalyzedFile,
  answers: ImportAnswers,
  now: Date,
): Promise<ImportPreview | null> {
  const result = planImport(file.analysis, answers, now);
  if (result.status !== 'planned') return null;
  const newEntries = await findNewEntries(database, result.plan);
  const duplicateCount = countPlannedEntries(result.plan) - countPlannedEntries(newEntries);
  return { ...result.plan, ...newEntries, duplicateCount };
}

/** The data is null while a question has no answer. */
export function useImportPreviewQuery(
  file: AnalyzedFile,
  answers: ImportAnswers,
): UseQueryResult<ImportPreview | null> {
  const { clock } = useServices();
  return useDatabaseQuery({
    key: ['importPreview', file.id, answers],
    tables: ['weights', 'doses', 'symptoms'],
    load: (database) => loadPreview(database, file, answers, clock.getNow()),
    keepsPreviousData: true,
  });
}

/** Returns a function that adds `entries`, offers Undo, and resolves to its success. */
export function useAddImportedEntries(): (entries: PlannedEntries) => Promise<boolean> {
  const { t } = useTranslation();
  const { createId } = useServices();
  const runUndoableWrite = useUndoableWrite();
  return (entries) => {
    let receipt: ImportReceipt;
    return runUndoableWrite({
      async write(database, today) {
        receipt = await addImportedEntries(database, entries, createId, today);
      },
      undo: (database, today) => undoImport(database, receipt, today),
      message: t('importer.added', { count: countPlannedEntries(entries) }),
    });
  };
}
