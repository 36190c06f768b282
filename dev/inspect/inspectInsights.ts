import { readFileSync } from 'node:fs';

import * as z from 'zod';

import { SYMPTOM_TYPES } from '@/core/entities';
import { analyzeLog, type Finding } from '@/core/insights/analyzeLog';
import type { InsightLog } from '@/core/insights/logDays';
import { toLocalDate, type LocalDate } from '@/core/localDate';
import { calculateSum } from '@/core/numbers';

/** An instant, read as its calendar date in the process's time zone. */
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => toLocalDate(new Date(text)));

const inputLogSchema = z.object({
  today: z.iso.date(),
  proteinTargetG: z.number().positive(),
  intervalDays: z.int().positive(),
  doses: z.array(z.object({ takenAt: instantSchema })),
  weights: z.array(z.object({ date: instantSchema, weightKg: z.number() })),
  meals: z.array(z.object({ date: instantSchema, kcal: z.number(), proteinG: z.number() })),
  water: z.array(z.object({ date: instantSchema, ml: z.number() })),
  symptoms: z.array(z.object({ at: instantSchema, type: z.enum(SYMPTOM_TYPES) })),
});

function groupByDate<Entry extends { date: LocalDate }>(entries: Entry[]): [LocalDate, Entry[]][] {
  const groups = new Map<LocalDate, Entry[]>();
  for (const entry of entries) groups.set(entry.date, [...(groups.get(entry.date) ?? []), entry]);
  return [...groups];
}

function toInsightLog(input: z.infer<typeof inputLogSchema>): InsightLog {
  const { today, proteinTargetG, intervalDays } = input;
  return {
    today,
    proteinTargetG,
    doses: input.doses
      .map((dose) => dose.takenAt)
      .sort()
      .map((localDate) => ({ localDate, intervalDays })),
    dailyNutrition: groupByDate(input.meals).map(([localDate, meals]) => ({
      localDate,
      kcal: calculateSum(meals.map((meal) => meal.kcal)),
      proteinG: calculateSum(meals.map((meal) => meal.proteinG)),
    })),
    dailyWater: groupByDate(input.water).map(([localDate, entries]) => ({
      localDate,
      ml: calculateSum(entries.map((entry) => entry.ml)),
    })),
    dailyWeights: groupByDate(input.weights).map(([localDate, entries]) => ({
      localDate,
      weightKg: calculateSum(entries.map((entry) => entry.weightKg)) / entries.length,
      weighInCount: entries.length,
    })),
    symptoms: input.symptoms.map(({ at, type }) => ({ localDate: at, type })),
  };
}

function inspectLine(line: string): Finding[] | { error: string } {
  try {
    return analyzeLog(toInsightLog(inputLogSchema.parse(JSON.parse(line)))).findings;
  } catch (error) {
    return { error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
  }
}

/** Returns the findings of each log in the JSON Lines file at `filePath`. */
export function inspectInsights(filePath: string): unknown[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(inspectLine);
}
