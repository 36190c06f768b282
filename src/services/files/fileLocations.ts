import type { FileLocation } from './files';

/** Holds exports and picked files. It is emptied at launch and by "Delete all data". */
export const TEMPORARY_DIRECTORY: FileLocation = { root: 'cache', path: 'temporary' };
/** The copy of the document that the user picked last. */
export const PICKED_LOCATION = getTemporaryLocation('picked');
/** A file in it that no photo record names is deleted at launch. */
export const PHOTO_DIRECTORY: FileLocation = { root: 'document', path: 'photos' };

export function getChildLocation(directory: FileLocation, fileName: string): FileLocation {
  return { root: directory.root, path: `${directory.path}/${fileName}` };
}

export function getTemporaryLocation(fileName: string): FileLocation {
  return getChildLocation(TEMPORARY_DIRECTORY, fileName);
}

/** `filePath` is that of a photo record, such as `photos/1.jpg`. */
export function getPhotoLocation(filePath: string): FileLocation {
  return { root: PHOTO_DIRECTORY.root, path: filePath };
}
