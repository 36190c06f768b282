import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { FONT_ASSETS } from '@/design/fonts';
import { logError } from '@/services/logError';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/useServices';

import { StartupFailureScreen } from './StartupFailureScreen';

interface StartupProps {
  createServices(): Promise<Services>;
  children: ReactNode;
}

type StartupState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; services: Services };

/** Loads the fonts and creates the services behind the splash screen. */
export function Startup({ createServices, children }: StartupProps): ReactElement | null {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (state.status !== 'loading') return;
    createServices().then(
      (services) => setState({ status: 'ready', services }),
      (error: unknown) => {
        logError(error);
        setState({ status: 'failed' });
      },
    );
  }, [createServices, state.status]);

  if (state.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (state.status === 'failed')
    return <StartupFailureScreen onRetry={() => setState({ status: 'loading' })} />;
  return <ServicesContext value={state.services}>{children}</ServicesContext>;
}
