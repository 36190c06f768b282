import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/useServices';

/** Calls `onResume` each time the app becomes active, but not on mount. */
export function useOnResume(onResume: () => void): void {
  const { appState } = useServices();
  const handleResume = useEffectEvent(onResume);
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === 'active') handleResume();
      }),
    [appState],
  );
}
