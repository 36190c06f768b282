import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputComponentContext, type InputComponent } from '@/design/TextField';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';

import { SheetBackdrop, SheetChromeContext, SheetFooter, SheetHeader } from './sheetChrome';
import { useBackButton } from './useBackButton';
import { useConfirmation } from './useConfirmation';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { SheetLifecycleContext, useSheet } from './useSheet';

const ANIMATION = { duration: 260, dampingRatio: 1, overshootClamping: true };
const FULL_HEIGHT = ['100%'];

interface SheetProps {
  title: string;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before the user closes the sheet. */
  hasUnsavedInput?: boolean;
  /** For content whose height changes while the user types, such as search results. */
  isFullHeight?: boolean;
  /** Called when the sheet has come to rest. A focus during the animation would displace it. */
  onOpened?: () => void;
  children: ReactNode;
}

/** The root of an element that is passed to `openSheet`. */
export function Sheet({
  title,
  footer,
  hasUnsavedInput,
  isFullHeight,
  onOpened,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const lifecycle = use(SheetLifecycleContext);
  const { closeSheet } = useSheet();
  const requestConfirmation = useConfirmation();
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpened = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollProps, contentProps } = useFocusedInputScroll(footer ? footerHeight : 0);
  const isClosing = lifecycle?.isClosing;
  const topInset = insets.top + spacing.md;

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  function handleIndexChange(index: number): void {
    if (index < 0 || hasOpened.current) return;
    hasOpened.current = true;
    // The library ignores a `forceClose` that precedes the sheet's first layout.
    if (isClosing) sheetRef.current?.forceClose();
    else onOpened?.();
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !hasUnsavedInput ||
      (await requestConfirmation({
        title: t('forms.discardTitle'),
        message: t('forms.discardMessage'),
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) closeSheet();
  }
  useBackButton(requestClose);

  return (
    <SheetChromeContext value={{ title, footer, requestClose, setFooterHeight }}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={styles.container}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={topInset}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          maxDynamicContentSize={windowHeight - topInset}
          enablePanDownToClose={!hasUnsavedInput}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION}
          backgroundComponent={null}
          backdropComponent={SheetBackdrop}
          handleComponent={SheetHeader}
          footerComponent={footer ? SheetFooter : undefined}
          onChange={handleIndexChange}
          onClose={lifecycle?.onClosed}
          style={styles.sheet}
        >
          <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
            <View
              {...contentProps}
              style={[
                styles.content,
                {
                  paddingBottom: spacing.sm + (footer ? footerHeight : insets.bottom + spacing.lg),
                },
              ]}
            >
              <InputComponentContext value={{ Input: BottomSheetTextInput as InputComponent }}>
                {children}
              </InputComponentContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </SheetChromeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  sheet: { borderTopStartRadius: 28, borderTopEndRadius: 28, backgroundColor: colors.surface },
  content: { gap: spacing.lg, paddingHorizontal: 20 },
}));
