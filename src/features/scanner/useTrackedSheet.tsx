import { useEffect, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';

import { useSheet } from '@/features/overlays/useSheet';

interface MountCounterProps {
  setCount: Dispatch<SetStateAction<number>>;
  children: ReactElement;
}

function MountCounter({ setCount, children }: MountCounterProps): ReactElement {
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
  return children;
}

export interface TrackedSheet {
  /** True until the sheet that `openSheet` opened has finished closing. */
  isSheetOpen: boolean;
  openSheet(element: ReactElement): void;
}

export function useTrackedSheet(): TrackedSheet {
  const { openSheet } = useSheet();
  const [mountCount, setMountCount] = useState(0);
  return {
    isSheetOpen: mountCount > 0,
    openSheet: (element) =>
      openSheet(<MountCounter setCount={setMountCount}>{element}</MountCounter>),
  };
}
