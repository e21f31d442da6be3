import { isUtf8 } from 'node:buffer';
import { readCsvFile } from './csv-file.ts';
import { readGeoJsonFile } from './geojson-file.ts';
import { ImportFileError, type SourceFile } from './source-file.ts';

/** The first bytes of .xlsx and .ods files, and of .xls files. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[{\]])/;
/** Finds GeoJSON after a comment or a code fence, so that the error is about JSON and not about a CSV header. */
const FEATURE_COLLECTION_PATTERN = /"type"\s*:\s*"FeatureCollection"/;

function decodeText(content: Buffer): string {
  // ASCII text in UTF-16 without a byte order mark is valid UTF-8, with a NUL beside each letter.
  const isUtf16 = content.subarray(0, 2).includes(0);
  if (isUtf16 || !isUtf8(content)) {
    throw new ImportFileError('The file is not encoded as UTF-8. In your spreadsheet, save it as "CSV UTF-8".');
  }
  // Unlike `Buffer.toString`, this removes a byte order mark.
  return new TextDecoder().decode(content);
}

export function readSourceFile(content: Buffer): SourceFile {
  if (WORKBOOK_SIGNATURES.includes(content.toString('hex', 0, 4))) {
    throw new ImportFileError('The file is a spreadsheet workbook or a ZIP archive. Save the sheet as "CSV UTF-8".');
  }
  const text = decodeText(content);
  if (text.trim() === '') throw new ImportFileError('The file is empty.');
  const isJson = JSON_START_PATTERN.test(text) || FEATURE_COLLECTION_PATTERN.test(text);
  return isJson ? readGeoJsonFile(text) : readCsvFile(text);
}
