import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Photo } from '@/core/entities';
import { IconButton } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useIsRtl } from '@/design/useIsRtl';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen, ScreenFrame } from '@/features/layout/Screen';
import { goBack } from '@/features/layout/ScreenHeader';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { PhotoImage } from './PhotoImage';
import { PhotoSheet } from './PhotoSheet';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoMutations, usePhotosQuery } from './usePhotos';

const MIN_SWIPE_DISTANCE = 30;

function showPhoto(photo: Photo | undefined): void {
  if (photo) router.setParams({ id: photo.id });
}

function PhotoViewer({ photos, photo }: { photos: Photo[]; photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeight } = useFormatters();
  const { openSheet } = useSheet();
  const { removePhoto } = usePhotoMutations();
  const isRtl = useIsRtl();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const isTowardsOlder = isRtl ? translationX < 0 : translationX > 0;
      showPhoto(photos[photos.indexOf(photo) + (isTowardsOlder ? 1 : -1)]);
    });

  async function deleteAndLeave(): Promise<void> {
    if (await removePhoto(photo)) goBack();
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => openSheet(<PhotoSheet photo={photo} />)}
      />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        color="symptom"
        onPress={deleteAndLeave}
      />
    </>
  );
  const strip = (
    <PhotoStrip
      label={t('shell.screens.photos')}
      isLabelHidden
      photos={photos}
      selectedPhoto={photo}
      onSelect={showPhoto}
    />
  );
  return (
    <ScreenFrame title={formatDate(photo.localDate)} actions={actions} footer={strip}>
      <Column gap="sm" fills style={styles.content}>
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false} style={styles.stage}>
            <PhotoImage photo={photo} contentFit="contain" style={styles.image} />
          </View>
        </GestureDetector>
        {photo.weightKg !== null && (
          <Text variant="title" isCentered>
            {formatWeight(photo.weightKg)}
          </Text>
        )}
      </Column>
    </ScreenFrame>
  );
}

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePhotosQuery();
  const photos = query.data ?? [];
  const photo = photos.find((candidate) => candidate.id === id);
  if (photo) return <PhotoViewer photos={photos} photo={photo} />;
  return (
    <Screen title={t('photos.photo')}>
      <QueryContent query={query} skeletonHeight={480}>
        {() => (
          <EmptyState
            title={t('shell.notFoundTitle')}
            message={t('photos.notFound')}
            action={{ label: t('common.close'), onPress: goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  stage: { flex: 1 },
  image: { flex: 1, borderRadius: 0, backgroundColor: 'transparent', pointerEvents: 'none' },
});
