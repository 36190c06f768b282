import type { Services } from '@/services/services';

export type SyncServices = Pick<
  Services,
  'database' | 'healthStore' | 'keyValueStorage' | 'clock' | 'createId'
>;
