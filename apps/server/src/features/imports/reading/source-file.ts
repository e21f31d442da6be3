import type { FieldValues } from './fields.ts';

/** A problem with the whole file. Its message is for the operator, and names the cause and the fix. */
export class ImportFileError extends Error {}

/** A CSV row or GeoJSON feature, as text. Blank fields are absent. */
export interface SourceRecord {
  /** The spreadsheet's row number, or the feature's number from 1. */
  rowNumber: number;
  fields: FieldValues;
  /** Why the record cannot be read. */
  syntaxError?: string;
}

export interface SourceFile {
  columnNames: string[];
  records: Iterable<SourceRecord>;
}
