import { MAX_IMPORT_BYTE_COUNT, type ParseImportResult } from './importFile';
import { parseShotsyJson } from './parseShotsyJson';
import { parseTable } from './parseTable';

const JSON_START_PATTERN = /^\s*(?:\{|\[\s*\{)/;

/** Recognizes the format by content, since a picked file's name and type are unreliable. */
export function parseImportFile(bytes: Uint8Array): ParseImportResult {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) return { status: 'too_large' };
  const text = new TextDecoder().decode(bytes);
  return JSON_START_PATTERN.test(text) ? parseShotsyJson(text) : parseTable(text);
}
