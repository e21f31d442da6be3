import { createHash } from 'node:crypto';
import { latSchema, lngSchema, queryNumberSchema } from '@halal/contracts/common';
import type { PlaceRecord } from '@halal/server/features/places/gazetteer';
import Papa from 'papaparse';
import { z } from 'zod';

const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const ID_LENGTH = 16;

const addressRowSchema = z.object({
  LON: queryNumberSchema.pipe(lngSchema),
  LAT: queryNumberSchema.pipe(latSchema),
  NUMBER: z.string().trim().min(1),
  STREET: z.string().trim().min(1),
  CITY: z.string().trim().optional(),
  POSTCODE: z.string().trim().optional(),
});

/** Returns one record for each building. Rows without a number, street or position are skipped. */
export function parseOpenAddresses(csvText: string): PlaceRecord[] {
  const { data, meta } = Papa.parse(csvText, { header: true, transformHeader: (name) => name.toUpperCase() });
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !meta.fields?.includes(name));
  if (missingColumns.length > 0) throw new Error(`OpenAddresses CSV lacks the columns ${missingColumns.join(', ')}`);

  const recordsById = new Map<string, PlaceRecord>();
  for (const rawRow of data) {
    const row = addressRowSchema.safeParse(rawRow).data;
    if (!row) continue;
    const formattedAddress = [`${row.NUMBER} ${row.STREET}`, row.CITY, row.POSTCODE].filter(Boolean).join(', ');
    const id = createHash('sha256').update(formattedAddress).digest('hex').slice(0, ID_LENGTH);
    recordsById.set(id, { id, formattedAddress, lat: row.LAT, lng: row.LON });
  }
  return [...recordsById.values()];
}
