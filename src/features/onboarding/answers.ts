import type { ActivityLevel, Profile, Program, Units } from '@/core/entities';
import { toTimestamp, type LocalDate } from '@/core/localDate';
import { createMedication, type MedicationChoice } from '@/core/medication/medicationChoice';
import { calculateCalorieGoal, calculateProteinTarget } from '@/core/profile/targets';
import type { InitialRecords } from '@/db/repositories/onboardingRepository';
import type { Body } from '@/features/profile/bodyForm';

export interface Answers {
  disclaimerAcceptedAt: string;
  units: Units;
  body: Body;
  weightKg: number;
  goalWeightKg: number;
  activity: ActivityLevel;
  medication: MedicationChoice;
  program: Program;
}

export interface StepProps {
  answers: Partial<Answers>;
  /** Stores the step's answers and opens the next step. */
  onContinue(answers: Partial<Answers>): void;
}

export function calculateTargets(
  answers: Answers,
  today: LocalDate,
): Pick<Profile, 'calorieGoal' | 'proteinTargetG'> {
  const { body, activity, program, weightKg, goalWeightKg } = answers;
  return {
    calorieGoal: calculateCalorieGoal({ ...body, activity, program }, weightKg, today),
    proteinTargetG: calculateProteinTarget(goalWeightKg),
  };
}

export function createInitialRecords(
  answers: Answers,
  context: { language: string; now: Date; createId(): string },
): InitialRecords {
  const { body, weightKg, medication, ...profileAnswers } = answers;
  const { language, now, createId } = context;
  const { instant, localDate } = toTimestamp(now);
  return {
    profile: {
      id: createId(),
      ...profileAnswers,
      ...body,
      ...calculateTargets(answers, localDate),
      language,
      lockEnabled: false,
      healthSyncIn: false,
      healthSyncOut: false,
      visitQuestions: '',
    },
    medication: createMedication(medication, createId(), localDate),
    weight: {
      id: createId(),
      date: instant,
      localDate,
      weightKg,
      source: 'manual',
      externalId: null,
    },
  };
}
