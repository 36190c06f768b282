import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/core/entities';
import { deletePhoto, listPhotos, savePhoto } from '@/db/repositories/photoRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { useConfirmation } from '@/features/overlays/useConfirmation';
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

/** Each function offers Undo, and resolves to true once the change is stored. */
interface PhotoMutations {
  addPhoto(image: PickedImage): Promise<boolean>;
  editPhoto(photo: Photo, previousPhoto: Photo): Promise<boolean>;
  /** Asks for confirmation first. The file stays for Undo, until the cleanup at the next launch. */
  removePhoto(photo: Photo): Promise<boolean>;
}

export function usePhotoMutations(): PhotoMutations {
  const { t } = useTranslation();
  const services = useServices();
  const runUndoableWrite = useUndoableWrite();
  const requestConfirmation = useConfirmation();
  return {
    addPhoto(image) {
      const id = services.createId();
      return runUndoableWrite({
        write: () => storePhoto(services, id, image),
        undo: (database) => deletePhoto(database, id),
        message: t('photos.saved'),
      });
    },
    editPhoto: (photo, previousPhoto) =>
      runUndoableWrite({
        write: (database) => savePhotoWithWeight(database, photo),
        undo: (database) => savePhoto(database, previousPhoto),
        message: t('common.changesSaved'),
      }),
    async removePhoto(photo) {
      const isConfirmed = await requestConfirmation({
        title: t('photos.deleteTitle'),
        message: t('photos.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return runUndoableWrite({
        write: (database) => deletePhoto(database, photo.id),
        undo: (database) => savePhoto(database, photo),
        message: t('photos.deleted'),
      });
    },
  };
}

/** On mount, adds the photo that was being picked when Android destroyed the app's activity. */
export function usePendingPhotoRecovery(): void {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { addPhoto } = usePhotoMutations();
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
