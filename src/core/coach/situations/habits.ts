import { STREAK_BADGE_DAY_COUNTS } from '../../achievements/badges';
import { countStreakDays } from '../../achievements/streak';
import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '../../localDate';
import { isAtCalorieFloor } from '../../profile/targets';
import type { CoachFacts } from '../coachFacts';
import type { Situation } from '../situation';

const BACKUP_INTERVAL_DAYS = 30;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 4;

function isBeforeFirstMeal({ daysSinceSetup, todayMeals }: CoachFacts): boolean {
  return daysSinceSetup === 0 && todayMeals.length === 0;
}

/** Negative until a backup is due. */
function countBackupOverdueDays({ lastBackupAt, profile, today }: CoachFacts): number {
  const lastDate = toLocalDate(new Date(lastBackupAt ?? profile.disclaimerAcceptedAt));
  return countDaysBetween(lastDate, today) - BACKUP_INTERVAL_DAYS;
}

const BACKUP_FIELDS = {
  id: 'backupDue',
  topic: 'habit',
  mood: 'calm',
  action: 'openBackup',
} as const;

export const GREETING_SITUATIONS = [
  {
    id: 'welcomeAtFloor',
    topic: 'nutrition',
    mood: 'calm',
    action: 'logMeal',
    match: (facts) =>
      isBeforeFirstMeal(facts) && isAtCalorieFloor(facts.profile)
        ? { kcal: facts.profile.calorieGoal }
        : null,
  },
  {
    id: 'welcome',
    topic: 'nutrition',
    mood: 'calm',
    action: 'logMeal',
    match: (facts) =>
      isBeforeFirstMeal(facts) ? { proteinG: facts.profile.proteinTargetG } : null,
  },
  {
    id: 'welcomeBack',
    topic: 'habit',
    mood: 'caring',
    action: 'logWeight',
    match: ({ latestStreak, daysSinceSetup, medication, today }) => {
      const gapDayCount = latestStreak
        ? countDaysBetween(latestStreak.endDate, today)
        : daysSinceSetup;
      // Someone who logs only doses has not taken a break between two of them.
      return gapDayCount > Math.max(DAYS_PER_WEEK, medication.intervalDays) ? {} : null;
    },
  },
] as const satisfies readonly Situation[];

export const HABIT_EVENT_SITUATIONS = [
  {
    id: 'streakMilestone',
    topic: 'habit',
    mood: 'celebrating',
    action: 'openAchievements',
    match: ({ latestStreak, today }) => {
      const count = STREAK_BADGE_DAY_COUNTS.find(
        (dayCount) => dayCount === countStreakDays(latestStreak),
      );
      return count && latestStreak?.endDate === today ? { count } : null;
    },
  },
  {
    // Once a week, the export suggestion outranks the everyday tips.
    ...BACKUP_FIELDS,
    match: (facts) => {
      const dayCount = countBackupOverdueDays(facts);
      return dayCount >= 0 && dayCount % DAYS_PER_WEEK === 0 ? {} : null;
    },
  },
] as const satisfies readonly Situation[];

export const HABIT_NOTE_SITUATIONS = [
  { ...BACKUP_FIELDS, match: (facts) => (countBackupOverdueDays(facts) >= 0 ? {} : null) },
  {
    id: 'firstWeek',
    topic: 'habit',
    mood: 'calm',
    action: 'openInsights',
    match: ({ daysSinceSetup }) => (daysSinceSetup < DAYS_PER_WEEK ? {} : null),
  },
] as const satisfies readonly Situation[];

/** The last one always matches, so the coach is never silent. */
export const FALLBACK_SITUATIONS = [
  {
    id: 'night',
    topic: 'habit',
    mood: 'resting',
    match: ({ hour }) => (hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR ? {} : null),
  },
  { id: 'steady', topic: 'habit', mood: 'calm', match: () => ({}) },
] as const satisfies readonly Situation[];
