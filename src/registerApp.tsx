import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { Startup } from '@/features/shell/Startup';
import type { Services } from '@/services/services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** `Wrapper` renders around the routes and can read the services. */
export function registerApp(
  createServices: () => Promise<Services>,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <Startup createServices={createServices}>
      <Wrapper>
        <ExpoRoot context={routeContext} />
      </Wrapper>
    </Startup>
  ));
}
