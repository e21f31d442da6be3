import type { ApplicationReview, ApplicationSummary } from '@halal/contracts/admin-applications';
import type { Page } from '@halal/contracts/common';
import { OPEN_REVIEW_STATUSES, type ReviewQuery } from '@halal/contracts/reviews';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { getBusiness } from '../businesses/access.ts';
import { toBusinessProfile } from '../businesses/rows.ts';
import { filterByReviewStatus } from '../listings/reviews.ts';
import { toApplication, type ApplicationRow } from './rows.ts';

interface SummaryRow extends ApplicationRow {
  display_name: string | null;
  email: string;
}

function selectSummaryRows(database: Database): Knex.QueryBuilder {
  return database('applications')
    .join('users', 'users.id', 'user_id')
    .select('applications.*', 'display_name', 'email');
}

function toSummary(context: Context, row: SummaryRow): ApplicationSummary {
  return { ...toApplication(context, row), applicant: { displayName: row.display_name, email: row.email } };
}

export async function findCompetingClaims(database: Database, application: ApplicationRow): Promise<ApplicationRow[]> {
  return await database<ApplicationRow>('applications')
    .where({ business_id: application.business_id })
    .whereNot({ id: application.id })
    .whereIn('status', OPEN_REVIEW_STATUSES);
}

export async function listApplications(
  context: Context,
  { status, cursor }: ReviewQuery,
): Promise<Page<ApplicationSummary>> {
  const query = selectSummaryRows(context.database);
  filterByReviewStatus(query, 'applications', status);
  return mapPage(await fetchNewestFirst<SummaryRow>(query, 'applications', cursor), (row) => toSummary(context, row));
}

export async function getApplicationReview(context: Context, id: string): Promise<ApplicationReview> {
  const { database, clock } = context;
  const row: SummaryRow | undefined = await selectSummaryRows(database).where('applications.id', id).first();
  if (!row) throw new NotFoundError('Application', id);
  return {
    ...toSummary(context, row),
    claimedListing: row.is_claim ? toBusinessProfile(await getBusiness(database, row.business_id), clock.now()) : null,
    competingClaimCount: (await findCompetingClaims(database, row)).length,
  };
}
