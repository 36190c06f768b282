import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { createDevicePrinting } from '../createDevicePrinting';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Report</p>', paperSize: 'a4' } as const;
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);

function stubPdfFile(): File {
  const file = new File(Paths.cache, 'print.pdf');
  file.write(PDF_BYTES);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

test('returns the PDF and deletes its temporary file', async () => {
  const file = stubPdfFile();
  expect(await createDevicePrinting().createPdf(DOCUMENT)).toEqual(PDF_BYTES);
  expect(file.exists).toBe(false);
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const)('renders %s at %d by %d points', async (paperSize, width, height) => {
  stubPdfFile();
  await createDevicePrinting().createPdf({ ...DOCUMENT, paperSize });
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: DOCUMENT.html, width, height }),
  );
});

test('resolves when the user closes the iOS print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(createDevicePrinting().openPrintDialog(DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the document cannot be rendered', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PDF_NOT_RENDERED'));
  await expect(createDevicePrinting().openPrintDialog(DOCUMENT)).rejects.toThrow('NOT_RENDERED');
});
