import type { HealthRecord, HealthWeight } from '@/core/health/healthRecord';

export type HealthStoreKind = 'apple_health' | 'health_connect';
export type HealthAvailability = 'available' | 'update_required' | 'unavailable';
export type HealthDirection = 'read' | 'write';

/** Never includes a record that this app wrote. */
export interface HealthChanges {
  records: HealthRecord[];
  deletedIds: string[];
  /** Pass it to `readChanges` to receive what changes after this read. */
  cursor: string;
}

export interface HealthHistory extends Omit<HealthChanges, 'deletedIds'> {
  /** True when the store may have withheld older records. */
  isLimited: boolean;
}

/** The weigh-ins in Apple Health or Health Connect. A method rejects when the store fails. */
export interface HealthStore {
  provider: HealthStoreKind;
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system's prompt. iOS hides a refused read, so `read` is always granted there. */
  requestAccess(direction: HealthDirection): Promise<boolean>;
  hasAccess(direction: HealthDirection): Promise<boolean>;
  readHistory(now: Date): Promise<HealthHistory>;
  /** Returns null when `cursor` has expired. */
  readChanges(cursor: string): Promise<HealthChanges | null>;
  /** Replaces the record that was written for the same weigh-in with a lower `version`. */
  writeWeights(weights: readonly HealthWeight[], version: number): Promise<void>;
  /** Deletes the records that this app wrote for `weightIds`. */
  deleteWeights(weightIds: readonly string[]): Promise<void>;
  /** Opens the place where the user manages access, or updates the store. */
  openSettings(): Promise<void>;
}

export type HealthAdapter = Omit<HealthStore, 'provider'>;
