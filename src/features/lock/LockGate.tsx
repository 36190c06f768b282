import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { LockScreen } from './LockScreen';
import { AuthenticateContext, useAppLock } from './useAppLock';

/** iOS presents the share sheet and the print preview above the app's own views. */
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Covers `children` instead of unmounting them, so forms and picker results survive a lock. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { cover, authenticate, unlock, dismissMessage } = useAppLock();
  return (
    <AuthenticateContext value={authenticate}>
      <View style={styles.content} aria-hidden={cover !== null} collapsable={false}>
        {children}
      </View>
      {cover && (
        <TopLayer>
          <LockScreen cover={cover} onUnlock={unlock} onDismissMessage={dismissMessage} />
        </TopLayer>
      )}
    </AuthenticateContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
