import { useEffect, useState, type ReactElement } from 'react';

import type { BadgeStatus } from '@/core/achievements/badges';
import { toLocalDate } from '@/core/localDate';
import type { TableName } from '@/db/database';
import { ENTRY_TABLE_NAMES } from '@/db/repositories/streakRepository';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { BadgeCelebration } from './BadgeCelebration';
import { reconcileBadges } from './reconcileBadges';

/** Lets a save, its refetches and a burst of further writes finish first. */
export const RECONCILE_DELAY_MS = 1200;
export const CELEBRATION_DURATION_MS = 4000;
const SOURCE_TABLE_NAMES: TableName[] = [...ENTRY_TABLE_NAMES, 'profiles'];

/** Keeps the stored badges in step with the log, and shows a banner when new ones are earned. */
export function BadgeSync(): ReactElement | null {
  const { database, clock, createId } = useServices();
  const [newBadges, setNewBadges] = useState<BadgeStatus[] | null>(null);

  useEffect(() => {
    async function reconcile(signal: AbortSignal): Promise<void> {
      const badges = await reconcileBadges(database, toLocalDate(clock.getNow()), createId, signal);
      if (badges.length > 0) setNewBadges(badges);
    }
    /** Returns the function that cancels the reconciliation, also once it has started. */
    function scheduleReconciliation(): () => void {
      const controller = new AbortController();
      const timer = setTimeout(
        () => reconcile(controller.signal).catch(logError),
        RECONCILE_DELAY_MS,
      );
      return () => {
        clearTimeout(timer);
        controller.abort();
      };
    }

    let cancelReconciliation = scheduleReconciliation();
    const unsubscribe = database.subscribeToChanges((writtenTables) => {
      if (!SOURCE_TABLE_NAMES.some((tableName) => writtenTables.has(tableName))) return;
      cancelReconciliation();
      cancelReconciliation = scheduleReconciliation();
    });
    return () => {
      unsubscribe();
      cancelReconciliation();
    };
  }, [database, clock, createId]);

  useEffect(() => {
    if (!newBadges) return;
    const timer = setTimeout(() => setNewBadges(null), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newBadges]);

  return newBadges && <BadgeCelebration badges={newBadges} />;
}
