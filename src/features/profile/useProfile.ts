import { createContext, use } from 'react';

import type { Profile } from '@/core/entities';
import { updateProfile, type ProfileChanges } from '@/db/repositories/profileRepository';
import { useWrite } from '@/features/data/useWrite';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns null before onboarding. */
export function useOptionalProfile(): Profile | null {
  return use(ProfileContext);
}

/** For the routes in `(main)` and their sheets, which render only while a profile exists. */
export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile) throw new Error('useProfile was called without a stored profile');
  return profile;
}

/** Returns a function that stores `changes` and resolves to its success. */
export function useUpdateProfile(): (changes: ProfileChanges) => Promise<boolean> {
  const runWrite = useWrite();
  return (changes) => runWrite((database, today) => updateProfile(database, changes, today));
}
