import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmationDialog, type PendingConfirmation } from './ConfirmationDialog';
import { ToastHost } from './ToastHost';
import { ConfirmationContext, type RequestConfirmation } from './useConfirmation';
import { SheetControlsContext, SheetLifecycleContext, type SheetControls } from './useSheet';

interface OpenSheet {
  key: number;
  element: ReactElement;
  isClosing: boolean;
}

function createOpenSheet(element: ReactElement, previous: OpenSheet | null): OpenSheet {
  return { key: (previous?.key ?? 0) + 1, element, isClosing: false };
}

/**
 * Stacks the sheet, the dialog and the toast above `children`. They are ordinary views, not native
 * modals, so the app lock covers them.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  const [sheetControls] = useState<SheetControls>({
    openSheet: (element) => setSheet((current) => createOpenSheet(element, current)),
    openSheetIfNoneIsOpen: (element) =>
      setSheet((current) =>
        current?.isClosing === false ? current : createOpenSheet(element, current),
      ),
    closeSheet() {
      Keyboard.dismiss();
      setSheet((current) => current && { ...current, isClosing: true });
    },
  });

  const [requestConfirmation] = useState<RequestConfirmation>(
    () => (options: PendingConfirmation['options']) => {
      Keyboard.dismiss();
      return new Promise<boolean>((resolve) => setConfirmation({ options, resolve }));
    },
  );

  function answerConfirmation(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  function removeSheet(key: number): void {
    setSheet((current) => (current?.key === key ? null : current));
  }

  return (
    <ToastHost>
      <ConfirmationContext value={requestConfirmation}>
        <SheetControlsContext value={sheetControls}>
          <View
            collapsable={false}
            style={styles.screens}
            aria-hidden={sheet?.isClosing === false || !!confirmation}
          >
            {children}
          </View>
          {sheet && (
            <View
              key={sheet.key}
              collapsable={false}
              style={[StyleSheet.absoluteFill, sheet.isClosing && styles.closing]}
              aria-hidden={sheet.isClosing || !!confirmation}
            >
              <SheetLifecycleContext
                value={{ isClosing: sheet.isClosing, onClosed: () => removeSheet(sheet.key) }}
              >
                {sheet.element}
              </SheetLifecycleContext>
            </View>
          )}
          {confirmation && (
            <ConfirmationDialog options={confirmation.options} onAnswer={answerConfirmation} />
          )}
        </SheetControlsContext>
      </ConfirmationContext>
    </ToastHost>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 }, closing: { pointerEvents: 'box-only' } });
