import { useState } from 'react';

import type { Photo } from '@/core/entities';

export const PAIR_ROLES = ['before', 'after'] as const;
type PairRole = (typeof PAIR_ROLES)[number];

export interface PhotoPair extends Record<PairRole, Photo> {
  selectPhoto(role: PairRole, photo: Photo): void;
}

/** Starts with the oldest and the newest of `photos`, which are ordered newest first. */
export function usePhotoPair(photos: readonly Photo[]): PhotoPair | null {
  const [ids, setIds] = useState<Partial<Record<PairRole, string>>>({});
  if (photos.length === 0) return null;
  return {
    before: photos.find(({ id }) => id === ids.before) ?? photos[photos.length - 1],
    after: photos.find(({ id }) => id === ids.after) ?? photos[0],
    selectPhoto: (role, { id }) => setIds({ ...ids, [role]: id }),
  };
}
