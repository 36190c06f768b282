import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SYMBOLOGIES } from '@/core/barcode/barcode';

import type { BarcodeViewProps } from './camera';

/** Only product symbologies are detected, so the text of a QR code never reaches a lookup. */
const SCANNER_SETTINGS = { barcodeTypes: [...SYMBOLOGIES] };

export function DeviceBarcodeView({ isTorchOn, onScan, onError }: BarcodeViewProps): ReactElement {
  function handleBarcode({ type, data }: BarcodeScanningResult): void {
    const symbology = SYMBOLOGIES.find((candidate) => candidate === type);
    if (symbology) onScan({ text: data, symbology });
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
    />
  );
}
