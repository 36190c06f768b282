// The model imports no function of the app, so that the two cannot share a fault.

export const ENTRY_KINDS = ['dose', 'weight', 'meal', 'water', 'symptom'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface ModelEntry {
  id: string;
  kind: EntryKind;
  timeMs: number;
  localDate: string;
  /** In mg, kg, kcal, mL or severity, according to `kind`. */
  amount: number;
  /** The medication that was current when the entry was added. */
  medicationId: string;
}

export interface ModelMedication {
  id: string;
  brand: string;
  intervalDays: number;
  initialDoseMg: number;
}

export interface ModelProfile {
  sex: 'f' | 'm';
  birthYear: number;
  heightCm: number;
  activity: keyof typeof ACTIVITY_FACTORS;
  program: keyof typeof DEFICITS;
}

/** Immutable, so a backup is a reference to it. */
export interface ModelLog {
  readonly profile: ModelProfile;
  readonly calorieGoal: number;
  /** The last one is current. */
  readonly medications: readonly ModelMedication[];
  /** In insertion order. */
  readonly entries: readonly ModelEntry[];
}

export interface LogModel {
  log: ModelLog;
  backupLog: ModelLog | null;
  nowMs: number;
  timeZone: string;
}

const ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, active: 1.725 };
const DEFICITS = { gentle: 250, moderate: 500, aggressive: 750 };

const formatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

/** Returns `YYYY-MM-DD HH:mm` in the model's time zone. */
export function formatLocalTime({ timeZone }: LogModel, timeMs: number): string {
  formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return formatsByTimeZone[timeZone].format(timeMs);
}

export function getModelDate(model: LogModel, timeMs = model.nowMs): string {
  return formatLocalTime(model, timeMs).split(' ')[0];
}

export function getModelMedication({ medications }: ModelLog): ModelMedication {
  return medications[medications.length - 1];
}

export function listEntries({ entries }: ModelLog, kind: EntryKind): ModelEntry[] {
  return entries.filter((entry) => entry.kind === kind);
}

/** By instant, and then by insertion. */
export function findNewest(entries: ModelEntry[]): ModelEntry | undefined {
  return [...entries].sort((first, second) => first.timeMs - second.timeMs).at(-1);
}

export function updateModelGoal(model: LogModel): void {
  const { sex, birthYear, heightCm, activity, program } = model.log.profile;
  const weightKg = findNewest(listEntries(model.log, 'weight'))?.amount;
  let goalKcal = model.log.calorieGoal;
  if (weightKg !== undefined) {
    const ageYears = parseInt(getModelDate(model), 10) - birthYear;
    const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * ageYears + (sex === 'm' ? 5 : -161);
    const exactKcal = restingKcal * ACTIVITY_FACTORS[activity] - DEFICITS[program];
    goalKcal = Math.round(Number(exactKcal.toFixed(6)));
  }
  model.log = { ...model.log, calorieGoal: Math.max(goalKcal, sex === 'm' ? 1500 : 1200) };
}

export function saveModelEntry(model: LogModel, entry: ModelEntry): void {
  const { entries } = model.log;
  const index = entries.findIndex(({ id }) => id === entry.id);
  model.log = {
    ...model.log,
    entries: index < 0 ? [...entries, entry] : entries.with(index, entry),
  };
  if (entry.kind === 'weight') updateModelGoal(model);
}

export function deleteModelEntry(model: LogModel, entry: ModelEntry): void {
  model.log = { ...model.log, entries: model.log.entries.filter(({ id }) => id !== entry.id) };
  if (entry.kind === 'weight') updateModelGoal(model);
}

/** The current medication, or that of the last listed dose, continues if it has the same brand. */
export function chooseModelMedication(model: LogModel, choice: ModelMedication): void {
  const { log } = model;
  const doses = listEntries(log, 'dose');
  const lastDate = doses
    .map((dose) => dose.localDate)
    .sort()
    .at(-1);
  const lastDose = findNewest(doses.filter((dose) => dose.localDate === lastDate));
  const existing = [
    getModelMedication(log),
    log.medications.find(({ id }) => id === lastDose?.medicationId),
  ].find((medication) => medication?.brand === choice.brand);
  const hasDoses = doses.some((dose) => dose.medicationId === existing?.id);
  const medication = {
    ...choice,
    id: existing?.id ?? choice.id,
    initialDoseMg: existing && hasDoses ? existing.initialDoseMg : choice.initialDoseMg,
  };
  const otherMedications = log.medications.filter(({ id }) => id !== medication.id);
  model.log = { ...log, medications: [...otherMedications, medication] };
}
