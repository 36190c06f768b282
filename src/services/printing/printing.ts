import type { PaperSize } from '@/core/reports/paper';

export interface PrintDocument {
  /** A complete HTML document that loads no resource. */
  html: string;
  paperSize: PaperSize;
}

/** Both methods reject when the document cannot be rendered. */
export interface Printing {
  createPdf(document: PrintDocument): Promise<Uint8Array>;
  /** Opens the system's print dialog. Also resolves when the user closes it without printing. */
  openPrintDialog(document: PrintDocument): Promise<void>;
}
