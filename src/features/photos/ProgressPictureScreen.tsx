import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { measureProgress } from '@/core/photos/progress';
import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { ListRow, SwitchRow } from '@/design/ListRow';
import { radius } from '@/design/tokens';
import { useToday } from '@/features/data/clock';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { LockedTag } from '@/features/pro/LockedTag';
import { useProAccess } from '@/features/pro/useProAccess';
import { shareBytes, useFileExport } from '@/features/sharing/useFileExport';
import { useServices } from '@/services/useServices';

import type { PictureData } from './loadPictureData';
import { PhotoPairPicker } from './PhotoPairPicker';
import { ProgressPicture } from './ProgressPicture';
import { usePhotoPair } from './usePhotoPair';
import { usePictureDataQuery } from './usePhotos';

const INITIAL_CHOICES = { photo: true, pair: true, weight: true, medication: false };

function PictureEditor({
  data: { photos, medication, logProgress },
  pictureRef,
}: {
  data: PictureData;
  pictureRef: Ref<View>;
}): ReactElement {
  const { t } = useTranslation();
  const canCompare = useProAccess('photoCompare');
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const selectedPair = usePhotoPair(photos);
  const pair = choices.photo ? selectedPair : null;
  const hasSeveralPhotos = pair !== null && photos.length > 1;
  const isPaired = hasSeveralPhotos && canCompare && choices.pair;
  const progress = isPaired ? measureProgress(pair.before, pair.after) : logProgress;
  const shownPhotos = pair ? [...(isPaired ? [pair.before] : []), pair.after] : [];

  function renderSwitch(name: keyof typeof choices, title: string): ReactElement {
    return (
      <SwitchRow
        title={title}
        isOn={choices[name]}
        onChange={(isOn) => setChoices({ ...choices, [name]: isOn })}
      />
    );
  }

  const lockedPairRow = (
    <ListRow
      title={t('photos.picture.twoPhotos')}
      tag={<LockedTag feature="photoCompare" />}
      onPress={() => router.push('/pro')}
    />
  );
  return (
    <>
      {/* The corners are rounded outside the captured view, because a JPEG has no transparency. */}
      <View style={styles.preview}>
        <ProgressPicture
          ref={pictureRef}
          photos={shownPhotos}
          dayCount={progress.dayCount}
          changeKg={choices.weight ? progress.changeKg : null}
          medication={choices.medication ? medication : null}
        />
      </View>
      <ListCard title={t('photos.picture.contents')}>
        {photos.length > 0 && renderSwitch('photo', t('shell.screens.photos'))}
        {hasSeveralPhotos &&
          (canCompare ? renderSwitch('pair', t('photos.picture.twoPhotos')) : lockedPairRow)}
        {progress.changeKg !== null && renderSwitch('weight', t('reports.visit.weightChange'))}
        {renderSwitch('medication', t('medication.title'))}
      </ListCard>
      {hasSeveralPhotos && <PhotoPairPicker photos={photos} pair={pair} isSingle={!isPaired} />}
    </>
  );
}

export function ProgressPictureScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const query = usePictureDataQuery();
  const { runExport, isRunning } = useFileExport(t('photos.picture.failed'));
  const pictureRef = useRef<View>(null);

  async function sharePicture(): Promise<void> {
    if (!pictureRef.current) throw new Error('pictureRef is not attached');
    const jpegBytes = await services.viewCapture.captureJpeg(pictureRef.current);
    await shareBytes(services, `andante-progress-${today}.jpg`, 'image/jpeg', jpegBytes);
  }

  const shareButton = (
    <Button
      label={t('photos.picture.share')}
      icon={Share}
      isBusy={isRunning}
      isDisabled={!query.isSuccess}
      onPress={() => runExport(sharePicture)}
    />
  );
  return (
    <Screen title={t('photos.picture.title')} footer={shareButton}>
      <QueryContent query={query} skeletonHeight={448}>
        {(data) => <PictureEditor data={data} pictureRef={pictureRef} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
