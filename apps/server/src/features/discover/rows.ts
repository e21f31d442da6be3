import { idSchema } from '@halal/contracts/common';
import type { NearbyBusiness } from '@halal/contracts/discover';
import { getDistanceMeters, type Coordinates } from '@halal/domain/distance';
import { z } from 'zod';
import { decodeCursor } from '../../infrastructure/paging.ts';
import { SUMMARY_COLUMNS, toBusinessSummary, type BusinessSummaryRow } from '../businesses/rows.ts';
import type { SortKey } from './conditions.ts';

export const SUMMARY_COLUMNS_SQL = SUMMARY_COLUMNS.map((column) => `businesses.${column}`).join(', ');

export type SortedBusinessRow = BusinessSummaryRow & { sort_key: number };

export function decodeSortKey(cursor: string | undefined): SortKey | undefined {
  return cursor === undefined ? undefined : decodeCursor(z.tuple([z.number(), idSchema]), cursor);
}

export function getSortKey(row: SortedBusinessRow): SortKey {
  return [row.sort_key, row.id];
}

export function toNearbyBusiness(row: BusinessSummaryRow, origin: Coordinates, now: Date): NearbyBusiness {
  return { ...toBusinessSummary(row, now), distanceMeters: Math.round(getDistanceMeters(origin, row)) };
}
