import { readFileSync, statSync } from 'node:fs';

import { analyzeImport, type ImportAnalysis } from '@/core/import/analyzeImport';
import { MAX_IMPORT_BYTE_COUNT } from '@/core/import/importFile';
import type { ImportPlan } from '@/core/import/importPlan';
import { parseImportFile } from '@/core/import/parseImportFile';
import { planImport } from '@/core/import/planImport';

/** Chooses the last option, which keeps the file's own name for the medication. */
function chooseMedications({ medicationChoices }: ImportAnalysis): Record<string, number> {
  return Object.fromEntries(
    [...medicationChoices].map(([key, { options }]) => [key, options.length - 1]),
  );
}

function describePlan({ weights, doses, symptoms, skippedRows }: ImportPlan): object {
  return {
    weights: weights.map(({ localDate, weightKg }) => ({ date: localDate, weightKg })),
    doses: doses.map(({ localDate, doseMg, site }) => ({ date: localDate, doseMg, site })),
    symptoms: symptoms.map(({ localDate, type, severity }) => ({
      date: localDate,
      type,
      severity,
    })),
    skippedRowCount: skippedRows.length,
    skippedRows,
  };
}

/** Returns what the import preview would show for an empty log, or the question that it would ask. */
export function inspectImport(filePath: string): unknown[] {
  if (statSync(filePath).size > MAX_IMPORT_BYTE_COUNT) return [{ error: 'too_large' }];
  const file = parseImportFile(readFileSync(filePath));
  if (file.status !== 'parsed') {
    const { status, ...details } = file;
    return [{ error: status, ...details }];
  }
  const analysis = analyzeImport(file.entries, []);
  const result = planImport(
    analysis,
    { medicationIndexes: chooseMedications(analysis) },
    new Date(),
  );
  if (result.status === 'planned') return [describePlan(result.plan)];
  const example =
    result.status === 'unit_required'
      ? analysis.unitlessWeight
      : analysis.dateOrders[0].example?.text;
  return [{ error: result.status, example }];
}
