import * as z from 'zod';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

/** `HH:mm` */
const clockTimeSchema = z.iso.time({ precision: -1 });

/** Settings of this phone, which no backup holds. A missing or invalid value takes its default. */
export const preferencesSchema = z.object({
  theme: z.enum(THEME_SETTINGS).catch('system'),
  /** The language until onboarding stores it in the profile. */
  onboardingLanguage: z.string().catch('system'),
  doseReminderEnabled: z.boolean().catch(false),
  doseReminderTime: clockTimeSchema.catch('09:00'),
  weighInReminderEnabled: z.boolean().catch(false),
  weighInReminderTime: clockTimeSchema.catch('07:30'),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
