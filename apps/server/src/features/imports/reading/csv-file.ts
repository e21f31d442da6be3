import Papa from 'papaparse';
import { mapColumns, readFields, type FieldName } from './fields.ts';
import { ImportFileError, type SourceFile, type SourceRecord } from './source-file.ts';

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_FIELDS: FieldName[] = ['name', 'lat', 'lng'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_LINES_PER_ROW = 20;

interface CellRow {
  rowNumber: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

function parseText(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' });
}

/** Returns null when the quotes of the row that starts at `lineIndex` are malformed or never closed. */
function parseRow(
  lines: string[],
  lineIndex: number,
  delimiter: string,
): { cells: string[]; lineCount: number } | null {
  for (let lineCount = 1; lineCount <= MAX_LINES_PER_ROW; lineCount++) {
    const { data, errors } = parseText(lines.slice(lineIndex, lineIndex + lineCount).join('\n'), delimiter);
    if (errors.length === 0) return { cells: data[0] ?? [], lineCount };
    if (errors.some(({ code }) => code !== 'MissingQuotes')) return null;
  }
  return null;
}

/** Parses one row at a time: in a single pass, a stray quote would swallow every row after it. */
function* parseRows(lines: string[], delimiter: string): Generator<CellRow> {
  for (let lineIndex = 0, rowNumber = 1; lineIndex < lines.length; rowNumber++) {
    const row = parseRow(lines, lineIndex, delimiter);
    yield { rowNumber, cells: row?.cells ?? lines[lineIndex]?.split(delimiter) ?? [], hasInvalidQuotes: !row };
    lineIndex += row?.lineCount ?? 1;
  }
}

function listMissingFields({ cells }: CellRow): FieldName[] {
  const mapping = mapColumns(cells);
  return REQUIRED_FIELDS.filter((requiredField) => !mapping.some(({ field }) => field === requiredField));
}

/** The header is the first row that names the required columns, which also settles the delimiter. */
function findHeader(lines: string[]): { header: CellRow; delimiter: string } {
  let fewestMissingFields = REQUIRED_FIELDS;
  for (const delimiter of DELIMITERS) {
    for (const row of parseRows(lines, delimiter).take(MAX_HEADER_ROW_NUMBER)) {
      const missingFields = listMissingFields(row);
      if (missingFields.length === 0) return { header: row, delimiter };
      if (missingFields.length < fewestMissingFields.length) fewestMissingFields = missingFields;
    }
  }
  throw new ImportFileError(
    `The header row lacks the required columns: ${fewestMissingFields.join(', ')}. ` +
      'Expected name, lat (or latitude) and lng (or longitude), separated by commas, semicolons or tabs.',
  );
}

function findSyntaxError(row: CellRow, header: CellRow): string | undefined {
  if (row.hasInvalidQuotes) return 'a quotation mark is misplaced or never closed';
  if (row.cells.slice(header.cells.length).some((cell) => cell.trim() !== '')) {
    return `${row.cells.length} cells under ${header.cells.length} columns; quote values that contain the delimiter`;
  }
  return undefined;
}

export function readCsvFile(text: string): SourceFile {
  const lines = text.split(/\r\n|\r|\n/);
  const { header, delimiter } = findHeader(lines);
  const mapping = mapColumns(header.cells);
  const records = parseRows(lines, delimiter)
    .drop(header.rowNumber)
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''))
    .map((row): SourceRecord => ({
      rowNumber: row.rowNumber,
      fields: readFields(mapping, (columnIndex) => row.cells[columnIndex]),
      syntaxError: findSyntaxError(row, header),
    }));
  return { columnNames: header.cells, records };
}
