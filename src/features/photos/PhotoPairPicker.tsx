import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/core/entities';
import { Card } from '@/design/Card';

import { PhotoStrip } from './PhotoStrip';
import type { PhotoPair } from './usePhotoPair';

interface PhotoPairPickerProps {
  photos: readonly Photo[];
  pair: PhotoPair;
  /** Offers only `pair.after`. */
  isSingle?: boolean;
}

export function PhotoPairPicker({ photos, pair, isSingle }: PhotoPairPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {!isSingle && (
        <PhotoStrip
          label={t('photos.before')}
          photos={photos}
          selectedPhoto={pair.before}
          onSelect={(photo) => pair.selectPhoto('before', photo)}
        />
      )}
      <PhotoStrip
        label={t(isSingle ? 'photos.photo' : 'photos.after')}
        photos={photos}
        selectedPhoto={pair.after}
        onSelect={(photo) => pair.selectPhoto('after', photo)}
      />
    </Card>
  );
}
