import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/entities';
import { Button } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ListRow } from '@/design/ListRow';
import { spacing } from '@/design/tokens';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen, ScreenFrame, useContentPadding } from '@/features/layout/Screen';
import { useSheet } from '@/features/overlays/useSheet';
import { LockedTag } from '@/features/pro/LockedTag';

import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoCaption } from './PhotoCaption';
import { PhotoImage } from './PhotoImage';
import { usePendingPhotoRecovery, usePhotosQuery } from './usePhotos';

const COLUMN_COUNT = 2;

function openProgressPicture(): void {
  router.push('/progress-picture');
}

function PhotoTools(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tools}>
      <ListCard>
        <ListRow
          icon={Columns2}
          title={t('pro.features.photoCompare.title')}
          subtitle={t('pro.features.photoCompare.description')}
          tag={<LockedTag feature="photoCompare" />}
          hasChevron
          onPress={() => router.push('/photo-compare')}
        />
        <ListRow
          icon={Sparkles}
          title={t('photos.picture.title')}
          subtitle={t('photos.picture.summary')}
          hasChevron
          onPress={openProgressPicture}
        />
      </ListCard>
    </View>
  );
}

function renderTile({ item: photo, index }: { item: Photo; index: number }): ReactElement {
  return (
    <Card
      onPress={() => router.push({ pathname: '/photo/[id]', params: { id: photo.id } })}
      style={[styles.tile, index % COLUMN_COUNT === 0 ? styles.startTile : styles.endTile]}
    >
      <PhotoImage photo={photo} style={styles.image} />
      <PhotoCaption photo={photo} />
    </Card>
  );
}

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const query = usePhotosQuery();
  const padding = useContentPadding(true);
  usePendingPhotoRecovery();
  const title = t('shell.screens.photos');
  const addAction = {
    label: t('photos.add'),
    icon: Camera,
    onPress: () => openSheet(<AddPhotoSheet />),
  };

  if (query.isSuccess && query.data.length > 0) {
    return (
      <ScreenFrame title={title} floatingAction={addAction}>
        <FlashList
          data={query.data}
          numColumns={COLUMN_COUNT}
          keyExtractor={(photo) => photo.id}
          renderItem={renderTile}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          ListHeaderComponent={PhotoTools}
        />
      </ScreenFrame>
    );
  }
  return (
    <Screen title={title}>
      <QueryContent query={query} skeletonHeight={420}>
        {() => (
          <EmptyState
            mood="calm"
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
            action={addAction}
          >
            <Button
              label={t('photos.picture.title')}
              variant="plain"
              onPress={openProgressPicture}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { marginBottom: spacing.md },
  tile: { flexGrow: 1, gap: 2, padding: 6, marginBottom: spacing.md },
  startTile: { marginEnd: spacing.md / 2 },
  endTile: { marginStart: spacing.md / 2 },
  image: { aspectRatio: 3 / 4 },
});
