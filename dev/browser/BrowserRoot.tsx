import './phoneBehavior.css';

import { useEffect, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DevPanelHost } from '../panel/DevPanelHost';

/** Applies the fake's layout direction, which react-native-web takes from a view's `dir`. */
export function BrowserRoot({ children }: PropsWithChildren): ReactElement {
  const { subscribe, getLayout } = window.andante.layoutDirection;
  const { languageCode, direction } = useSyncExternalStore(subscribe, getLayout);
  useEffect(() => document.documentElement.setAttribute('lang', languageCode), [languageCode]);
  const webProps = { dir: direction };
  return (
    <DevPanelHost>
      <View {...webProps} style={styles.root}>
        {children}
      </View>
    </DevPanelHost>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
