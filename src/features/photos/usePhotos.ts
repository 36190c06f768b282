import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/core/entities';
import { deletePhoto, listPhotos } from '@/db/repositories/photoRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { useToast } from '@/features/overlays/useToast';
import type { PickedImage } from '@/services/imagePicker/imagePicker';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { loadPictureData, type PictureData } from './loadPictureData';
import { savePhotoWithWeight, storePhoto } from './storePhoto';

/** Newest first. */
export function usePhotosQuery(): UseQueryResult<Photo[]> {
  return useDatabaseQuery({ key: ['photos'], tables: ['photos'], load: listPhotos });
}

export function usePictureDataQuery(): UseQueryResult<PictureData> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['pictureData', today],
    tables: ['photos', 'weights', 'medications'],
    load: (database) => loadPictureData(database, today),
  });
}

/** A deleted photo's file stays for Undo, until the file cleanup at the next launch. */
export function usePhotoMutations(): EntryMutations<Photo> {
  const { t } = useTranslation();
  return useEntryMutations({
    save: savePhotoWithWeight,
    remove: deletePhoto,
    getSavedMessage: () => t('photos.saved'),
    deletedMessage: t('photos.deleted'),
    deleteTitle: t('photos.deleteTitle'),
    deleteMessage: t('photos.deleteMessage'),
  });
}

/** Returns a function that stores `image` as a new photo and resolves to its success. */
export function useAddPhoto(): (image: PickedImage) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const runUndoableWrite = useUndoableWrite();
  return (image) => {
    const id = services.createId();
    return runUndoableWrite({
      write: () => storePhoto(services, id, image),
      undo: (database) => deletePhoto(database, id),
      message: t('photos.saved'),
    });
  };
}

/** On mount, adds the photo that was being picked when Android destroyed the app's activity. */
export function usePendingPhotoRecovery(): void {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const addPhoto = useAddPhoto();
  const showToast = useToast();
  const handleImage = useEffectEvent((image: PickedImage | null) => image && addPhoto(image));
  const handleError = useEffectEvent((error: unknown) => {
    logError(error);
    showToast({ message: t('photos.problems.failed'), isError: true });
  });
  useEffect(() => {
    imagePicker.recoverPendingImage().then(
      (image) => handleImage(image),
      (error) => handleError(error),
    );
  }, [imagePicker]);
}
