import fc from 'fast-check';

import type { Backup } from '@/core/backup/backupSchema';
import {
  INJECTION_SITES,
  INSIGHT_KINDS,
  MEAL_SLOTS,
  SYMPTOM_TYPES,
  UNITS,
  WEIGHT_SOURCES,
} from '@/core/entities';
import { LIMITS } from '@/core/limits';
import type { NumberRange } from '@/core/numbers';

import { buildBackup } from './backupBuilders';
import { buildMedication, buildProfile } from './builders';

const instant = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const localDate = instant.map((text) => text.split('T')[0]);
const text = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
  fc.constantFrom("'); drop table meals; --", '"quoted"\nline\\', '007', 'null'),
);
const id = fc.uuid();

function createDouble(range: NumberRange): fc.Arbitrary<number> {
  return fc.double({ ...range, noNaN: true });
}

function createList<Row>(fields: { [Key in keyof Row]: fc.Arbitrary<Row[Key]> }): fc.Arbitrary<
  Row[]
> {
  return fc.array(fc.record<Row>(fields, { noNullPrototype: true }), { maxLength: 4 });
}

/** fast-check repeats boundary values, so unique fields take the record's index. */
function assignIds<Row>(rows: Row[], prefix: string): (Row & { id: string })[] {
  return rows.map((row, index) => ({ ...row, id: `${prefix}-${rows.length - index}` }));
}

const weightKg = createDouble(LIMITS.weightKg);
const kcal = createDouble(LIMITS.kcalPerServing);
const proteinG = createDouble(LIMITS.proteinGPerServing);
const count = fc.nat(1000);
const dated = { date: instant, localDate };

/** Any valid backup with up to four records of each kind, and the bytes of each of its photos. */
export const backupArbitrary: fc.Arbitrary<{ backup: Backup; photoBytes: Uint8Array[] }> = fc
  .record({
    units: fc.constantFrom(...UNITS),
    goalWeightKg: weightKg,
    visitQuestions: text,
    freeScansUsed: fc.nat(5),
    externalId: id,
    doses: createList({
      takenAt: instant,
      localDate,
      doseMg: createDouble(LIMITS.doseMg),
      site: fc.constantFrom(null, ...INJECTION_SITES),
      notes: text,
      medicationId: fc.constantFrom('medication', 'earlier'),
    }),
    weights: createList({ ...dated, weightKg, source: fc.constantFrom(...WEIGHT_SOURCES) }),
    foods: createList({
      name: text,
      kcalPerServing: kcal,
      proteinGPerServing: proteinG,
      servingLabel: fc.option(text),
      useCount: count,
      lastUsedAt: instant,
    }),
    meals: createList({
      ...dated,
      slot: fc.constantFrom(...MEAL_SLOTS),
      name: text,
      servings: createDouble(LIMITS.servings),
      kcal,
      proteinG,
    }),
    water: createList({ ...dated, ml: fc.integer(LIMITS.waterMl) }),
    symptoms: createList({
      at: instant,
      localDate,
      type: fc.constantFrom(...SYMPTOM_TYPES),
      severity: fc.integer(LIMITS.severity),
      notes: text,
    }),
    photos: createList({ ...dated, weightKg: fc.option(weightKg) }),
    photoBytes: fc.array(fc.uint8Array({ maxLength: 300 }), { minLength: 4, maxLength: 4 }),
    insights: createList({
      kind: fc.constantFrom(...INSIGHT_KINDS),
      symptomType: fc.constantFrom(null, ...SYMPTOM_TYPES),
      figures: kcal.map((value) => ({ value })),
      evidenceDays: count,
      createdAt: instant,
      unlockedFree: fc.boolean(),
    }),
    badges: createList({ earnedAt: instant, isCelebrated: fc.boolean() }),
    victories: createList({ ...dated, text }),
  })
  .map(({ units, goalWeightKg, visitQuestions, freeScansUsed, photoBytes, ...values }) => {
    const foods = assignIds(values.foods, 'food').map((food, index) => ({
      ...food,
      barcode: index % 2 === 0 ? `004256300812${index}` : null,
      catalogId: index % 2 === 0 ? null : food.id,
    }));
    const insights = assignIds(values.insights, 'insight');
    const backup = buildBackup({
      profile: buildProfile({ units, goalWeightKg, visitQuestions }),
      entitlement: { freeScansUsed, firstInsightId: insights[0]?.id ?? null },
      medications: [buildMedication(), buildMedication({ id: 'earlier', isCurrent: false })],
      doses: assignIds(values.doses, 'dose'),
      weights: assignIds(values.weights, 'weight').map((weight) => ({
        ...weight,
        externalId: weight.source === 'health' ? weight.id : null,
      })),
      foods,
      meals: assignIds(values.meals, 'meal').map((meal, index) => ({
        ...meal,
        foodId: foods[index]?.id ?? null,
      })),
      water: assignIds(values.water, 'water'),
      symptoms: assignIds(values.symptoms, 'symptom'),
      photos: assignIds(values.photos, 'photo').map((photo) => ({
        ...photo,
        filePath: `photos/${photo.id}.jpg`,
      })),
      insights,
      badges: assignIds(values.badges, 'badge').map((badge) => ({ ...badge, code: badge.id })),
      victories: assignIds(values.victories, 'victory'),
      healthTombstones: [{ externalId: values.externalId }],
    });
    return { backup, photoBytes: photoBytes.slice(0, backup.photos.length) };
  });
