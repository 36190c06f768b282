import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeBarcode, type Barcode } from '@/core/barcode/barcode';
import { createSightingFilter } from '@/core/barcode/createSightingFilter';
import { useMealDestination } from '@/features/meals/useMealDestination';
import { useToast } from '@/features/overlays/useToast';
import type { BarcodeScan } from '@/services/camera/camera';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { lookUpBarcode } from './lookUpBarcode';
import { ScanResultSheet } from './ScanResultSheet';
import { useTrackedSheet } from './useTrackedSheet';

export interface Scanner {
  isLookingUp: boolean;
  isSheetOpen: boolean;
  /** Takes every frame in which the camera finds a code. */
  handleScan(scan: BarcodeScan): void;
  openBarcodeEntry(): void;
}

/** Looks up one scanned or typed barcode at a time, and opens the meal form with the result. */
export function useScanner(): Scanner {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const destination = useMealDestination();
  const showToast = useToast();
  const { isSheetOpen, openSheet } = useTrackedSheet();
  const [isNewSighting] = useState(createSightingFilter);
  const lookup = useMutation({
    mutationFn: (barcode: Barcode) => lookUpBarcode(services, barcode, i18n.language),
    onError: logError,
  });

  function startLookup(barcode: Barcode): void {
    // These callbacks do not run after the user has left the scanner.
    lookup.mutate(barcode, {
      onSuccess: (result) =>
        openSheet(
          <ScanResultSheet code={barcode.code} result={result} destination={destination} />,
        ),
      onError: () => showToast({ message: t('common.loadFailedTitle'), isError: true }),
    });
  }

  function handleScan({ text, symbology }: BarcodeScan): void {
    const barcode = normalizeBarcode(text, symbology);
    if (!barcode) return;
    const isBusy = lookup.isPending || isSheetOpen;
    // Another code is not recorded while busy, so that it is scanned once the sheet has closed.
    if (isBusy && barcode.code !== lookup.variables?.code) return;
    if (!isNewSighting(barcode.code, performance.now()) || isBusy) return;
    services.haptics.signalSelection();
    startLookup(barcode);
  }

  return {
    isLookingUp: lookup.isPending,
    isSheetOpen,
    handleScan,
    openBarcodeEntry: () => openSheet(<BarcodeEntrySheet onSubmit={startLookup} />),
  };
}
