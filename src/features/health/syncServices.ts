import type { Database } from '@/db/database';
import type { HealthStore } from '@/services/healthStore/healthStore';
import type { KeyValueStorage } from '@/services/storage/storage';

export interface SyncServices {
  database: Database;
  healthStore: HealthStore;
  keyValueStorage: KeyValueStorage;
  clock: { getNow(): Date };
  createId(): string;
}
