import type { BadgeStatus } from '@/core/achievements/badges';
import { toDateAtTime, type LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { listBadges, replaceBadges } from '@/db/repositories/badgeRepository';
import { getProfile } from '@/db/repositories/profileRepository';

import { loadAchievements } from './loadAchievements';

/** Stores the badges that the log supports, and returns those that have not been celebrated. */
export async function reconcileBadges(
  database: Database,
  today: LocalDate,
  createId: () => string,
): Promise<BadgeStatus[]> {
  const profile = await getProfile(database);
  if (!profile) return [];
  const { badges } = await loadAchievements(database, profile, today);
  const earnedBadges = badges.flatMap(({ code, earnedDate }) => {
    if (earnedDate === null) return [];
    const earnedAt = toDateAtTime(earnedDate, 0).toISOString();
    return [{ id: createId(), code, earnedAt, isCelebrated: false }];
  });
  await replaceBadges(database, earnedBadges);
  const storedBadges = await listBadges(database);
  return badges.filter(({ code }) =>
    storedBadges.some((badge) => badge.code === code && !badge.isCelebrated),
  );
}
