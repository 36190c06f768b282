import type { TFunction } from 'i18next';

import type { StoreResult } from './entitlementStorage';

export interface StoreMessage {
  message: string;
  isError: boolean;
}

const FAILURE_STATUSES: readonly StoreResult['status'][] = [
  'refused',
  'unreachable',
  'unavailable',
];

export function getStoreMessage(t: TFunction, { status }: StoreResult): StoreMessage {
  return { message: t(`pro.results.${status}`), isError: FAILURE_STATUSES.includes(status) };
}
