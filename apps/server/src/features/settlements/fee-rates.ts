import type { FeeRateChange } from '@halal/contracts/admin-settlements';
import type { Page } from '@halal/contracts/common';
import { DEFAULT_FEE_BASIS_POINTS } from '@halal/domain/settlements';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { buildPage, decodeCursor, mapPage, PAGE_SIZE } from '../../infrastructure/paging.ts';
import { recordAuditEntry } from '../audit/service.ts';

interface FeeRateRow {
  id: number;
  basis_points: number;
  admin_id: string | null;
  created_at: Date;
}

export async function getFeeBasisPoints(database: Database): Promise<number> {
  const latest = await database<FeeRateRow>('fee_rates').orderBy('id', 'desc').first('basis_points');
  return latest?.basis_points ?? DEFAULT_FEE_BASIS_POINTS;
}

export async function changeFeeRate(context: Context, adminId: string, basisPoints: number): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const previousBasisPoints = await getFeeBasisPoints(transaction);
    if (basisPoints === previousBasisPoints) return;

    await transaction<FeeRateRow>('fee_rates').insert({
      basis_points: basisPoints,
      admin_id: adminId,
      created_at: context.clock.now(),
    });
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'feeRate.change',
      subjectId: 'fee-rate',
      details: { previousBasisPoints, basisPoints },
    });
  });
}

export async function listFeeRateHistory(database: Database, cursor: string | undefined): Promise<Page<FeeRateChange>> {
  const query = database('fee_rates').leftJoin('users', 'users.id', 'fee_rates.admin_id');
  if (cursor !== undefined) query.where('fee_rates.id', '<', decodeCursor(z.int(), cursor));
  const rows = await query
    .orderBy('fee_rates.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .select<(FeeRateRow & { email: string | null })[]>('fee_rates.*', 'users.email');

  const page = buildPage(rows, (row) => row.id);
  return mapPage(page, (row) => ({
    id: row.id,
    basisPoints: row.basis_points,
    adminEmail: row.email,
    createdAt: row.created_at.toISOString(),
  }));
}
