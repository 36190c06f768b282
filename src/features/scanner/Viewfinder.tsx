import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS_BY_MODE } from '@/design/colors';
import { EmptyState } from '@/design/EmptyState';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import type { BarcodeScan } from '@/services/camera/camera';
import { useServices } from '@/services/useServices';

/** The controls lie on the camera's picture, which is treated as dark in both themes. */
const OVERLAY_COLORS = COLORS_BY_MODE.dark;
const FRAME_PATH =
  'M4 44V24A20 20 0 0 1 24 4H44M236 4h20a20 20 0 0 1 20 20V44M276 146v20a20 20 0 0 1-20 20H236M44 186H24A20 20 0 0 1 4 166V146';
const TORCH_BUTTON_SIZE = 56;

interface ViewfinderProps {
  isLookingUp: boolean;
  /** Turns the torch off, while a sheet covers the picture. */
  isCovered: boolean;
  onScan(scan: BarcodeScan): void;
}

export function Viewfinder({ isLookingUp, isCovered, onScan }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        mood="caring"
        title={t('scanner.cameraFailedTitle')}
        message={t('scanner.cameraFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <View style={styles.viewfinder}>
      <BarcodeView
        isTorchOn={isTorchOn && !isCovered}
        onScan={onScan}
        onError={() => setHasFailed(true)}
      />
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 280 190">
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={isLookingUp ? OVERLAY_COLORS.protein : colors.onHeader}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Row gap="sm" aria-live="polite" style={styles.hint}>
        {isLookingUp && <ActivityIndicator aria-hidden color={colors.onHeader} />}
        <Text weight="semibold" color="onHeader" isCentered>
          {t(isLookingUp ? 'scanner.lookingUp' : 'scanner.hint')}
        </Text>
      </Row>
      <Touchable
        role="switch"
        aria-label={t('scanner.torch')}
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && { backgroundColor: colors.onHeader }]}
      >
        <Icon icon={Flashlight} color={isTorchOn ? 'headerEnd' : 'onHeader'} size={24} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 340,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.background,
  },
  frame: { ...StyleSheet.absoluteFill, marginHorizontal: spacing.xxl, pointerEvents: 'none' },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: OVERLAY_COLORS.backdrop,
  },
  torch: {
    width: TORCH_BUTTON_SIZE,
    height: TORCH_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: OVERLAY_COLORS.backdrop,
  },
});
