import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '@/core/entities';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useFormatters } from '@/i18n/useFormatters';

import { PhotoImage } from './PhotoImage';

interface PhotoStripProps {
  label: string;
  isLabelHidden?: boolean;
  /** Newest first. The strip shows them oldest first, as a timeline. */
  photos: readonly Photo[];
  selectedPhoto: Photo;
  onSelect(photo: Photo): void;
}

/** One choice among scrolling thumbnails. */
export function PhotoStrip({
  label,
  isLabelHidden,
  photos,
  selectedPhoto,
  onSelect,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const timeline = [...photos].reverse();

  function renderThumbnail({ item: photo }: { item: Photo }): ReactElement {
    const isSelected = photo.id === selectedPhoto.id;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('photos.photoLabel', { date: formatDate(photo.localDate) })}
        onPress={() => onSelect(photo)}
        style={styles.option}
      >
        <View aria-hidden style={[styles.outline, isSelected && styles.selected]}>
          <PhotoImage photo={photo} style={styles.thumbnail} />
        </View>
        <Text
          variant="micro"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'primary' : 'secondaryText'}
          isCentered
        >
          {formatDate(photo.localDate, 'monthDay')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <FlashList
        horizontal
        data={timeline}
        extraData={selectedPhoto.id}
        keyExtractor={(photo) => photo.id}
        renderItem={renderThumbnail}
        initialScrollIndex={timeline.indexOf(selectedPhoto)}
        showsHorizontalScrollIndicator={false}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { alignItems: 'center', gap: 2, paddingEnd: spacing.xs },
  outline: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.input },
  selected: { borderColor: colors.primary },
  thumbnail: { width: 48, height: 64, borderRadius: 10 },
}));
