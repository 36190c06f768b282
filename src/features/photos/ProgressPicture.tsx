import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Medication, Photo } from '@/core/entities';
import type { Progress } from '@/core/photos/progress';
import { Tully } from '@/design/coach/Tully';
import { HeaderGradient } from '@/design/HeaderGradient';
import { Column, Row } from '@/design/layout';
import { Text, type TextProps } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useMedicationName } from '@/features/medication/useMedicationName';
import { useFormatters } from '@/i18n/useFormatters';

import { formatDuration } from './formatDuration';
import { PhotoImage } from './PhotoImage';

/** Everything that is passed appears in the picture. */
interface ProgressPictureProps extends Progress {
  /** None, one or two. */
  photos: Photo[];
  medication: Medication | null;
  ref: Ref<View>;
}

/** The shared image has one layout, whatever the phone's text size. */
function PictureText(props: TextProps): ReactElement {
  return <Text color="onHeader" allowFontScaling={false} {...props} />;
}

export function ProgressPicture({
  photos,
  dayCount,
  changeKg,
  medication,
  ref,
}: ProgressPictureProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeightChange, formatDose } = useFormatters();
  const getMedicationName = useMedicationName();
  const duration = dayCount === 0 ? t('photos.picture.firstDay') : formatDuration(t, dayCount);
  return (
    <View ref={ref} collapsable={false} testID="progress-picture" style={styles.picture}>
      <HeaderGradient />
      <Row justify="space-between">
        <PictureText weight="semibold">{t('photos.picture.heading')}</PictureText>
        <PictureText variant="heading">{t('common.appName')}</PictureText>
      </Row>
      <Row gap="sm" align={photos.length > 0 ? 'stretch' : 'center'} justify="center" fills>
        {photos.length === 0 && <Tully mood="celebrating" width={200} />}
        {photos.map((photo, index) => (
          <PhotoImage
            key={index}
            photo={photo}
            style={photos.length === 1 ? styles.singlePhoto : styles.pairedPhoto}
          />
        ))}
      </Row>
      <Row align="flex-end">
        <Column gap="none" fills>
          <PictureText variant="figure">
            {changeKg === null ? duration : formatWeightChange(changeKg)}
          </PictureText>
          <PictureText weight="semibold">
            {changeKg === null ? t('photos.picture.motto') : duration}
          </PictureText>
        </Column>
        {medication && (
          <Column gap="none" align="flex-end" style={styles.medication}>
            <PictureText weight="bold" numberOfLines={2}>
              {getMedicationName(medication)}
            </PictureText>
            <PictureText>{formatDose(medication.currentDoseMg)}</PictureText>
          </Column>
        )}
        {!medication && photos.length > 0 && <Tully mood="celebrating" width={76} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 5, gap: spacing.md, padding: 20 },
  singlePhoto: { aspectRatio: 3 / 4 },
  pairedPhoto: { flex: 1 },
  medication: { maxWidth: '45%' },
});
