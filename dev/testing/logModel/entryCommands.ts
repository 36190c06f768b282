import fc from 'fast-check';

import { MS_PER_HOUR } from '@/core/localDate';
import { buildMealRows } from '@/core/meals/newMeal';
import { logMeal, undoLoggedMeal } from '@/db/repositories/mealLogRepository';

import { defineCommand, type AppUnderTest } from './logCommand';
import {
  deleteModelEntry,
  ENTRY_KINDS,
  getModelDate,
  getModelMedication,
  saveModelEntry,
  type EntryKind,
  type LogModel,
  type ModelEntry,
} from './logModel';
import { applyAppDate, deleteAppEntry, saveAppEntry } from './storedEntries';

const AMOUNTS: Record<EntryKind, number[]> = {
  dose: [0.25, 1.7, 5, 12.5, 20],
  weight: [30, 61.3, 88.45, 140, 350],
  meal: [0, 110, 385.5, 900, 5000],
  water: [1, 150, 250, 1050, 5000],
  symptom: [1, 2, 3, 4, 5],
};

/** Few distinct ages, so that entries often share a day or an instant. */
const valuesArbitrary = fc.record({
  ageHours: fc.constantFrom(0, 6, 24, 48, 72, 168),
  amountIndex: fc.nat(4),
});
type EntryValues = { ageHours: number; amountIndex: number };

function applyValues(
  model: LogModel,
  entry: Pick<ModelEntry, 'id' | 'kind' | 'medicationId'>,
  { ageHours, amountIndex }: EntryValues,
): ModelEntry {
  const timeMs = model.nowMs - ageHours * MS_PER_HOUR;
  const amount = AMOUNTS[entry.kind][amountIndex];
  return { ...entry, timeMs, localDate: getModelDate(model, timeMs), amount };
}

function createEntry(
  model: LogModel,
  id: string,
  kind: EntryKind,
  values: EntryValues,
): ModelEntry {
  return applyValues(model, { id, kind, medicationId: getModelMedication(model.log).id }, values);
}

function selectEntry({ log: { entries } }: LogModel, index: number): ModelEntry {
  return entries[index % entries.length];
}

function hasEntries({ log }: LogModel): boolean {
  return log.entries.length > 0;
}

async function saveInBoth(
  model: LogModel,
  app: AppUnderTest,
  entry: ModelEntry,
  appEntry = entry,
): Promise<void> {
  saveModelEntry(model, entry);
  await saveAppEntry(app, appEntry);
}

async function deleteInBoth(model: LogModel, app: AppUnderTest, entry: ModelEntry): Promise<void> {
  deleteModelEntry(model, entry);
  await deleteAppEntry(app, entry);
}

export const addCommand = defineCommand(
  'add',
  fc.tuple(fc.constantFrom(...ENTRY_KINDS), valuesArbitrary),
  async (model, app, [kind, values]) => {
    const entry = createEntry(model, app.createId(), kind, values);
    await saveInBoth(model, app, entry, applyAppDate(entry));
    app.undo = () => deleteInBoth(model, app, entry);
  },
);

export const logFoodCommand = defineCommand(
  'logFood',
  fc.tuple(fc.constantFrom('Skyr', 'skyr', 'Egg'), fc.constantFrom(0.25, 1, 3.5), valuesArbitrary),
  async (model, app, [name, servings, values]) => {
    const serving = createEntry(model, 'serving', 'meal', values);
    const { meal, food } = buildMealRows(
      {
        food: { name, kcalPerServing: serving.amount, proteinGPerServing: 10 },
        servings,
        localDate: applyAppDate(serving).localDate,
        slot: 'lunch',
      },
      app.clock.getNow(),
      app.createId,
    );
    const entry = { ...serving, id: meal.id, amount: serving.amount * servings };
    saveModelEntry(model, entry);
    const loggedMeal = await logMeal(app.database, meal, food);
    app.undo = () => {
      deleteModelEntry(model, entry);
      return undoLoggedMeal(app.database, loggedMeal);
    };
  },
);

export const editCommand = defineCommand(
  'edit',
  fc.tuple(fc.nat(99), valuesArbitrary),
  async (model, app, [index, values]) => {
    const previousEntry = selectEntry(model, index);
    const entry = applyValues(model, previousEntry, values);
    await saveInBoth(model, app, entry, applyAppDate(entry));
    app.undo = () => saveInBoth(model, app, previousEntry);
  },
  hasEntries,
);

export const deleteCommand = defineCommand(
  'delete',
  fc.nat(99),
  async (model, app, index) => {
    const entry = selectEntry(model, index);
    await deleteInBoth(model, app, entry);
    app.undo = () => saveInBoth(model, app, entry);
  },
  hasEntries,
);

export const undoCommand = defineCommand('undo', fc.constant(null), async (_, app) => {
  await app.undo?.();
  app.undo = null;
});
