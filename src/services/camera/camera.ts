import type { ComponentType } from 'react';

import type { Symbology } from '@/core/barcode/barcode';

/** `denied` can be requested again. `blocked` can be changed only in the phone's settings. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface BarcodeScan {
  text: string;
  symbology: Symbology;
}

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(scan: BarcodeScan): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** The back camera's preview. It fills its parent. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
