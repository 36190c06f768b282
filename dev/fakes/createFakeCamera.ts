import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';

import type {
  BarcodeScan,
  BarcodeViewProps,
  Camera,
  CameraPermission,
} from '@/services/camera/camera';

import { createModeControl, type ModeControl } from './modeControl';

/** `undetermined` becomes `granted` when requested. In `failing` the camera does not start. */
const MODES = ['granted', 'undetermined', 'denied', 'blocked', 'failing'] as const;

export interface FakeCamera extends Camera {
  control: ModeControl<(typeof MODES)[number]>;
  /** Reports one frame that contains a barcode to the mounted view, if there is one. */
  emitScan(scan: BarcodeScan): void;
  isTorchOn(): boolean;
}

/** `Preview` draws the camera's picture: pass `FakeCameraPreview` in a browser. */
export function createFakeCamera(Preview?: ComponentType<BarcodeViewProps>): FakeCamera {
  const control = createModeControl(MODES);
  const mountedViews = new Set<BarcodeViewProps>();

  async function getPermission(): Promise<CameraPermission> {
    const mode = control.getMode();
    return mode === 'failing' ? 'granted' : mode;
  }

  function BarcodeView(props: BarcodeViewProps): ReactElement | null {
    useEffect(() => {
      if (control.getMode() === 'failing') props.onError();
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    }, [props]);
    return Preview ? createElement(Preview, props) : null;
  }

  return {
    control,
    BarcodeView,
    getPermission,
    requestPermission() {
      if (control.getMode() === 'undetermined') control.setMode('granted');
      return getPermission();
    },
    emitScan: (scan) => mountedViews.forEach((view) => view.onScan(scan)),
    isTorchOn: () => [...mountedViews].some((view) => view.isTorchOn),
  };
}
