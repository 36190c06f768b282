import fc from 'fast-check';

import { ACTIVITY_LEVELS, PROGRAMS, SEXES } from '@/core/entities';
import { PRODUCTS } from '@/core/medication/catalog';
import { updateProfile } from '@/db/repositories/profileRepository';
import {
  applyMedicationChoice,
  undoMedicationChoice,
} from '@/features/medication/applyMedicationChoice';

import { defineCommand, getAppDate, type AppUnderTest } from './logCommand';
import {
  chooseModelMedication,
  updateModelGoal,
  type LogModel,
  type ModelProfile,
} from './logModel';

const BRANDS = ['Zepbound', 'Mounjaro', 'Rybelsus'];

async function updateProfileInBoth(
  model: LogModel,
  app: AppUnderTest,
  profile: ModelProfile,
): Promise<void> {
  model.log = { ...model.log, profile };
  updateModelGoal(model);
  await updateProfile(app.database, profile, getAppDate(app));
}

export const editProfileCommand = defineCommand(
  'editProfile',
  fc.record({
    sex: fc.constantFrom(...SEXES),
    birthYear: fc.integer({ min: 1930, max: 2005 }),
    heightCm: fc.integer({ min: 100, max: 250 }),
    activity: fc.constantFrom(...ACTIVITY_LEVELS),
    program: fc.constantFrom(...PROGRAMS),
  }),
  async (model, app, profile) => {
    const previousProfile = model.log.profile;
    await updateProfileInBoth(model, app, profile);
    app.undo = () => updateProfileInBoth(model, app, previousProfile);
  },
);

export const chooseMedicationCommand = defineCommand(
  'chooseMedication',
  fc.record({
    product: fc
      .constantFrom(...PRODUCTS.filter(({ brand }) => BRANDS.includes(brand)))
      .map(({ brand, form, ingredient }) => ({ brand, form, genericName: ingredient })),
    intervalDays: fc.constantFrom(1, 5, 7, 28),
    doseMg: fc.constantFrom(2.5, 7),
  }),
  async (model, app, { product, intervalDays, doseMg }) => {
    const previousLog = model.log;
    const id = app.createId();
    chooseModelMedication(model, { id, brand: product.brand, intervalDays, initialDoseMg: doseMg });
    const previousMedications = await applyMedicationChoice(
      app.database,
      { ...product, intervalDays, doseMg },
      id,
      getAppDate(app),
    );
    app.undo = () => {
      model.log = previousLog;
      return undoMedicationChoice(app.database, previousMedications);
    };
  },
);
