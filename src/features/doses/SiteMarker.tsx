import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InjectionSite } from '@/core/entities';
import { Icon } from '@/design/Icon';
import { createThemedStyles } from '@/design/theme';
import { MIN_TOUCH_SIZE, radius } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';

import { FIGURE_WIDTH, SITE_POSITIONS } from './BodyFigure';

const DOT_SIZE = 27;

interface SiteMarkerProps {
  site: InjectionSite;
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  isSuggested: boolean;
  isRecent: boolean;
  onPress(): void;
}

/** A radio button at the site's position on `BodyFigure`. */
export function SiteMarker({
  site,
  label,
  isSelected,
  isSuggested,
  isRecent,
  onPress,
}: SiteMarkerProps): ReactElement {
  const styles = useStyles();
  const { x, y } = SITE_POSITIONS[site];
  const position = {
    left: FIGURE_WIDTH / 2 + x - MIN_TOUCH_SIZE / 2,
    top: y - MIN_TOUCH_SIZE / 2,
  };
  const selectedStyle = isRecent ? styles.selectedRecentDot : styles.selectedDot;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, position]}
    >
      {isSelected && <View style={[styles.halo, selectedStyle]} />}
      <View style={[styles.dot, isRecent && styles.recentDot, isSelected && selectedStyle]}>
        {isSelected && <Icon icon={Check} color="onTone" size={17} />}
        {!isSelected && isRecent && <Icon icon={History} color="calories" size={15} />}
        {!isSelected && isSuggested && <View style={styles.suggestion} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', inset: 1, borderRadius: radius.pill, opacity: 0.25 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.dose,
    backgroundColor: colors.surface,
  },
  recentDot: { borderColor: colors.calories, backgroundColor: colors.tints.calories },
  selectedDot: { borderColor: colors.dose, backgroundColor: colors.dose },
  selectedRecentDot: { borderColor: colors.calories, backgroundColor: colors.calories },
  suggestion: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.dose },
}));
