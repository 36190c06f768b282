import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { radius } from './tokens';

/** A blank card with the `height` of the content that is loading. */
export function Skeleton({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      testID="skeleton"
      style={[styles.skeleton, { height }]}
    />
  );
}

const useStyles = createThemedStyles(({ raisedSurface }) => ({
  skeleton: { ...raisedSurface, borderRadius: radius.card },
}));
