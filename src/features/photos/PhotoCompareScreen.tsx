import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Photo } from '@/core/entities';
import { measureProgress } from '@/core/photos/progress';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { Column } from '@/design/layout';
import { StatTile } from '@/design/StatTile';
import { TileRow } from '@/design/TileRow';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { useSheet } from '@/features/overlays/useSheet';
import { useProAccess } from '@/features/pro/useProAccess';
import { useFormatters } from '@/i18n/useFormatters';

import { AddPhotoSheet } from './AddPhotoSheet';
import { formatDuration } from './formatDuration';
import { PhotoCaption } from './PhotoCaption';
import { PhotoImage } from './PhotoImage';
import { PhotoPairPicker } from './PhotoPairPicker';
import { PAIR_ROLES, usePhotoPair } from './usePhotoPair';
import { usePhotosQuery } from './usePhotos';

function PhotoComparison({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeightChange } = useFormatters();
  const { openSheet } = useSheet();
  const pair = usePhotoPair(photos);
  if (!pair || photos.length < PAIR_ROLES.length) {
    return (
      <EmptyState
        title={t('photos.compare.needsTwoTitle')}
        message={t('photos.compare.needsTwoMessage')}
        action={{
          label: t('photos.add'),
          icon: Camera,
          onPress: () => openSheet(<AddPhotoSheet />),
        }}
      />
    );
  }

  const { dayCount, changeKg } = measureProgress(pair.before, pair.after);
  return (
    <>
      <Card style={styles.pair}>
        {PAIR_ROLES.map((role) => (
          <Column key={role} gap="none" fills>
            <PhotoImage photo={pair[role]} style={styles.image} />
            <PhotoCaption photo={pair[role]} />
          </Column>
        ))}
      </Card>
      <TileRow minTileWidth={150}>
        <StatTile label={t('photos.compare.timeBetween')} value={formatDuration(t, dayCount)} />
        {changeKg !== null && (
          <StatTile label={t('reports.visit.weightChange')} value={formatWeightChange(changeKg)} />
        )}
      </TileRow>
      <PhotoPairPicker photos={photos} pair={pair} />
    </>
  );
}

export function PhotoCompareScreen(): ReactElement {
  const { t } = useTranslation();
  const hasAccess = useProAccess('photoCompare');
  const query = usePhotosQuery();
  return (
    <Screen title={t('pro.features.photoCompare.title')}>
      {hasAccess ? (
        <QueryContent query={query} skeletonHeight={480}>
          {(photos) => <PhotoComparison photos={photos} />}
        </QueryContent>
      ) : (
        <EmptyState
          mood="calm"
          title={t('pro.features.photoCompare.description')}
          message={t('photos.compare.lockedMessage')}
          action={{ label: t('pro.unlock'), icon: Lock, onPress: () => router.push('/pro') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 6, padding: 6 },
  image: { aspectRatio: 9 / 16 },
});
