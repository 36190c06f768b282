import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DevPanel } from './DevPanel';

/** Automated browsers take screenshots, which must not show the tab. */
const IS_AUTOMATED = globalThis.navigator?.webdriver === true;

/** Adds a tab at the screen's edge that opens the dev panel. */
export function DevPanelHost({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <View style={styles.root}>
      <View key={launchCount} style={styles.root}>
        {children}
      </View>
      {!IS_AUTOMATED && (
        <Pressable role="button" onPress={() => setIsOpen(true)} style={styles.tab}>
          <Text style={styles.tabLabel}>Dev</Text>
        </Pressable>
      )}
      {isOpen && (
        <DevPanel
          onClose={() => setIsOpen(false)}
          onRelaunch={() => setLaunchCount(launchCount + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '60%',
    right: 0,
    paddingVertical: 14,
    paddingHorizontal: 4,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#0F172AAA',
  },
  tabLabel: { color: 'white', fontSize: 11 },
});
