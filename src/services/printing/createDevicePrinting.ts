import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import { PAGE_MARGIN_PT, PAPER_DIMENSIONS } from '@/core/reports/paper';

import { hasErrorCode } from '../errorCode';
import { consumeTemporaryFile } from '../temporaryFile';
import type { PrintDocument, Printing } from './printing';

/** iOS reads `margins`; Android reads the document's `@page` rule. */
function toPrintOptions({ html, paperSize }: PrintDocument): FilePrintOptions {
  return {
    html,
    ...PAPER_DIMENSIONS[paperSize],
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    // Android's WebView otherwise applies the phone's font scale to the page.
    textZoom: 100,
  };
}

export function createDevicePrinting(): Printing {
  return {
    async createPdf(document) {
      const { uri } = await printToFileAsync(toPrintOptions(document));
      return consumeTemporaryFile(uri);
    },
    async openPrintDialog(document) {
      try {
        await printAsync(toPrintOptions(document));
      } catch (error) {
        // iOS rejects with this code when the user closes the dialog.
        if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
  };
}
