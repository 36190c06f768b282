import { desc, eq } from 'drizzle-orm';

import { photoSchema, type Photo } from '@/core/entities';

import type { Database } from '../database';
import { photos } from '../schema';

/** Newest first. */
export function listPhotos(database: Database): Promise<Photo[]> {
  return database.select().from(photos).orderBy(desc(photos.localDate), desc(photos.date)).all();
}

/** Inserts `photo`, or replaces the record that has its id. */
export async function savePhoto(database: Database, photo: Photo): Promise<void> {
  const row = photoSchema.parse(photo);
  await database.insert(photos).values(row).onConflictDoUpdate({ target: photos.id, set: row });
}

/** Deletes the record, not the file. */
export async function deletePhoto(database: Database, id: string): Promise<void> {
  await database.delete(photos).where(eq(photos.id, id));
}
