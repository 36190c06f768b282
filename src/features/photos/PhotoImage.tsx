import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '@/core/entities';
import { Icon } from '@/design/Icon';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';
import { getPhotoLocation } from '@/services/files/fileLocations';
import { useServices } from '@/services/useServices';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit'> {
  photo: Photo;
  /** Sets the size of the frame. */
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo, contentFit, style }: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { files } = useServices();
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  const hasFailed = failedPhotoId === photo.id;
  const label = t('photos.photoLabel', { date: formatDate(photo.localDate) });
  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? t('photos.missingFile') : label}
      style={[styles.frame, style]}
    >
      {hasFailed ? (
        <Icon icon={ImageOff} color="secondaryText" size={28} />
      ) : (
        <Image
          testID="photo-image"
          accessibilityLabel=""
          source={{ uri: files.getUri(getPhotoLocation(photo.filePath)) }}
          recyclingKey={photo.id}
          // A disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          contentFit={contentFit}
          onError={() => setFailedPhotoId(photo.id)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.tints.neutral,
  },
}));
