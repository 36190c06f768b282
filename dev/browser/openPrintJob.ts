import type { PrintJob } from '../fakes/createFakePrinting';

/** Shows a document for the print dialog in a new tab, from which the browser can print it. */
export function openPrintJob({ html, destination }: PrintJob): void {
  if (destination !== 'dialog') return;
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
