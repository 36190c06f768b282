import { analyzeImport } from '@/core/import/analyzeImport';
import type { ImportRefusal } from '@/core/import/importFile';
import type { ImportPlan } from '@/core/import/importPlan';
import { parseImportFile } from '@/core/import/parseImportFile';
import { planImport, type ImportAnswers, type PlanImportResult } from '@/core/import/planImport';

import { TEST_NOW } from './builders';

/** Runs the importer on a file's content, for an empty log. */
export function importText(
  content: string | Uint8Array,
  answers: ImportAnswers = {},
): PlanImportResult | ImportRefusal {
  const file = parseImportFile(typeof content === 'string' ? Buffer.from(content) : content);
  if (file.status !== 'parsed') return file;
  return planImport(analyzeImport(file.entries, []), answers, new Date(TEST_NOW));
}

export function getImportPlan(content: string | Uint8Array, answers?: ImportAnswers): ImportPlan {
  const result = importText(content, answers);
  if (result.status !== 'planned') throw new Error(`status is "${result.status}", not "planned"`);
  return result.plan;
}
