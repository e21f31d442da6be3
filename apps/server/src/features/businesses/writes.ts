import { isDeepStrictEqual } from 'node:util';
import { normalizeCuisines } from '@halal/domain/cuisines';
import { normalizeName } from '@halal/domain/names';
import lookupTimeZone from '@photostructure/tz-lookup';
import { getOnlyRow, type Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from './rows.ts';

export type BusinessChanges = Partial<Omit<BusinessRow, 'id' | 'search_name' | 'time_zone' | 'edited_columns'>>;

export type NewBusiness = BusinessChanges &
  Pick<BusinessRow, 'status' | 'name' | 'category' | 'halal_status' | 'lat' | 'lng' | 'created_at'>;

/** Adds the columns that derive from others. Every write of a name, position or halal status goes through it. */
export function deriveBusinessColumns<Values extends NewBusiness>(values: Values): Values & Partial<BusinessRow> {
  return {
    ...values,
    search_name: normalizeName(values.name),
    time_zone: lookupTimeZone(values.lat, values.lng),
    cuisines: normalizeCuisines(values.cuisines ?? []),
    is_muslim_owned: values.halal_status === 'muslimOwned' || values.is_muslim_owned === true,
  };
}

export async function insertBusiness(database: Database, values: NewBusiness): Promise<BusinessRow> {
  return getOnlyRow(await database<BusinessRow>('businesses').insert(deriveBusinessColumns(values)).returning('*'));
}

/**
 * Applies an owner's or administrator's `changes`, and records the changed columns in `edited_columns`.
 * `current` must have been read with `lockBusiness` in the same transaction.
 */
export async function editBusiness(
  database: Database,
  current: BusinessRow,
  changes: BusinessChanges,
): Promise<BusinessRow> {
  const definedChanges = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
  const currentValues = new Map(Object.entries(current));
  const changedEntries = Object.entries(deriveBusinessColumns({ ...current, ...definedChanges })).filter(
    ([column, value]) => !isDeepStrictEqual(value, currentValues.get(column)),
  );
  const editedColumns = new Set([...current.edited_columns, ...changedEntries.map(([column]) => column)]);

  const rows = await database<BusinessRow>('businesses')
    .where({ id: current.id })
    .update({ ...Object.fromEntries(changedEntries), edited_columns: [...editedColumns] })
    .returning('*');
  return getOnlyRow(rows);
}
