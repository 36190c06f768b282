import type { BadgeStatus } from '@/core/achievements/badges';
import { toDateAtTime, type LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { markBadgesCelebrated, replaceBadges } from '@/db/repositories/badgeRepository';
import { getProfile } from '@/db/repositories/profileRepository';

import { loadAchievements } from './loadAchievements';

/**
 * Stores the badges that the log supports. Returns each new one once, for its celebration.
 * Abort `signal` when the log changes: the badges of the earlier log are then not stored.
 */
export async function reconcileBadges(
  database: Database,
  today: LocalDate,
  createId: () => string,
  signal?: AbortSignal,
): Promise<BadgeStatus[]> {
  const profile = await getProfile(database);
  if (!profile) return [];
  const { badges } = await loadAchievements(database, profile, today);
  const earnedBadges = badges.flatMap(({ code, earnedDate }) => {
    if (earnedDate === null) return [];
    const earnedAt = toDateAtTime(earnedDate, 0).toISOString();
    return [{ id: createId(), code, earnedAt, isCelebrated: false }];
  });
  const newCodes = await database.transaction(async (transaction) => {
    if (signal?.aborted) return [];
    await replaceBadges(transaction, earnedBadges);
    return markBadgesCelebrated(transaction);
  });
  return badges.filter((badge) => newCodes.includes(badge.code));
}
