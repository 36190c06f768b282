import {
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { useTitleFocus } from '@/design/screenReader';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';

interface SheetChrome {
  title: string;
  footer: ReactNode;
  requestClose(): void;
  setFooterHeight(height: number): void;
}

/** The library takes these parts as component types, so their content arrives through a context. */
export const SheetChromeContext = createContext<SheetChrome>({
  title: '',
  footer: null,
  requestClose: () => undefined,
  setFooterHeight: () => undefined,
});

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { requestClose } = use(SheetChromeContext);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, requestClose } = use(SheetChromeContext);
  const titleRef = useTitleFocus();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <Row justify="space-between">
        <Text ref={titleRef} role="heading" variant="title">
          {title}
        </Text>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="secondaryText"
          onPress={requestClose}
        />
      </Row>
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { footer, setFooterHeight } = use(SheetChromeContext);
  return (
    <BottomSheetFooter {...props}>
      <Column
        gap="sm"
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
      >
        {footer}
      </Column>
    </BottomSheetFooter>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  header: { paddingStart: 20, paddingEnd: spacing.sm, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  footer: { paddingHorizontal: 20, paddingTop: spacing.md, backgroundColor: colors.surface },
}));
