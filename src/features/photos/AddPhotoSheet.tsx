import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { Column } from '@/design/layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { Sheet } from '@/features/overlays/Sheet';
import { useSheet } from '@/features/overlays/useSheet';
import type { ImageSource, PickedImage, PickImageResult } from '@/services/imagePicker/imagePicker';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { usePhotoMutations } from './usePhotos';

type PickProblem = 'denied' | 'blocked' | 'unavailable' | 'failed';

function getProblem(result: PickImageResult): PickProblem | null {
  switch (result.status) {
    case 'denied':
      return result.canAskAgain ? 'denied' : 'blocked';
    case 'unavailable':
      return 'unavailable';
    case 'picked':
    case 'cancelled':
      return null;
  }
}

export function AddPhotoSheet(): ReactElement {
  const { t } = useTranslation();
  const { imagePicker, links } = useServices();
  const { closeSheet } = useSheet();
  const { addPhoto } = usePhotoMutations();
  // A photo from the camera exists nowhere else, so it is kept after a failed save.
  const [unsavedImage, setUnsavedImage] = useState<PickedImage | null>(null);

  async function saveImage(image: PickedImage): Promise<void> {
    if (await addPhoto(image)) closeSheet();
    else setUnsavedImage(image);
  }

  const pick = useMutation({
    async mutationFn(source: ImageSource) {
      const result = await imagePicker.pickImage(source);
      if (result.status === 'picked') await saveImage(result.image);
      return getProblem(result);
    },
    onError: logError,
  });
  const problem = pick.isError ? 'failed' : pick.data;
  const busySource = pick.isPending ? pick.variables : null;

  if (unsavedImage) {
    return (
      <Sheet title={t('photos.add')} hasUnsavedInput>
        <Notice tone="calories" icon={CircleAlert} message={t('common.saveFailed')} />
        <Button label={t('common.retry')} onPress={() => void saveImage(unsavedImage)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('photos.add')}>
      {problem ? (
        <Notice
          isAlert
          tone="calories"
          icon={CircleAlert}
          message={t(`photos.problems.${problem}`)}
        />
      ) : (
        <Text color="secondaryText">{t('photos.tip')}</Text>
      )}
      <Column gap="sm">
        {problem === 'blocked' && (
          <Button label={t('common.openSettings')} onPress={() => void links.openSettings()} />
        )}
        <Button
          label={t('photos.takePhoto')}
          icon={Camera}
          variant={problem === 'blocked' ? 'tinted' : 'solid'}
          isBusy={busySource === 'camera'}
          isDisabled={busySource === 'library'}
          onPress={() => pick.mutate('camera')}
        />
        <Button
          label={t('photos.choosePhoto')}
          icon={Images}
          variant="tinted"
          isBusy={busySource === 'library'}
          isDisabled={busySource === 'camera'}
          onPress={() => pick.mutate('library')}
        />
      </Column>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('photos.privacy')}
      </Text>
    </Sheet>
  );
}
