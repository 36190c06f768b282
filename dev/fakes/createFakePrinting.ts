import type { PrintDocument, Printing } from '@/services/printing/printing';

import { createModeControl, type ModeControl } from './modeControl';

export interface PrintJob extends PrintDocument {
  destination: 'pdf' | 'dialog';
}

export interface FakePrinting extends Printing {
  control: ModeControl<'working' | 'failing'>;
  /** Each accepted document, oldest first. */
  jobs: PrintJob[];
}

/** Renders no PDF: `createPdf` returns the bytes of the HTML. */
export function createFakePrinting(onJob?: (job: PrintJob) => void): FakePrinting {
  const control = createModeControl(['working', 'failing']);
  const jobs: PrintJob[] = [];

  function recordJob(job: PrintJob): void {
    if (control.getMode() === 'failing') throw new Error('printing mode is "failing"');
    jobs.push(job);
    onJob?.(job);
  }

  return {
    control,
    jobs,
    async createPdf(document) {
      recordJob({ ...document, destination: 'pdf' });
      return new TextEncoder().encode(document.html);
    },
    async openPrintDialog(document) {
      recordJob({ ...document, destination: 'dialog' });
    },
  };
}
