import { useTranslation } from 'react-i18next';

import { shareBytes, useFileExport } from '@/features/sharing/useFileExport';
import type { PrintDocument } from '@/services/printing/printing';
import { useServices } from '@/services/useServices';

export interface ReportExport {
  sharePdf(fileName: string, document: PrintDocument): void;
  printReport(document: PrintDocument): void;
  isSharing: boolean;
  isPrinting: boolean;
}

export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const services = useServices();
  const pdfExport = useFileExport(t('reports.exportFailed'));
  const printExport = useFileExport(t('reports.exportFailed'));
  return {
    sharePdf: (fileName, document) =>
      pdfExport.runExport(async () => {
        const pdfBytes = await services.printing.createPdf(document);
        await shareBytes(services, fileName, 'application/pdf', pdfBytes);
      }),
    printReport: (document) =>
      printExport.runExport(() => services.printing.openPrintDialog(document)),
    isSharing: pdfExport.isRunning,
    isPrinting: printExport.isRunning,
  };
}
