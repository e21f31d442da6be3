import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { hasBeenListed, type BusinessRow } from './rows.ts';

/** Returns the business in any status. */
export async function getBusiness(database: Database, businessId: string): Promise<BusinessRow> {
  const business = await database<BusinessRow>('businesses').where({ id: businessId }).first();
  if (!business) throw new NotFoundError('Business', businessId);
  return business;
}

/** Like `getBusiness`, for a business that anyone may see: an approved or suspended one. */
export async function getListedBusiness(database: Database, businessId: string): Promise<BusinessRow> {
  const business = await getBusiness(database, businessId);
  if (!hasBeenListed(business)) throw new NotFoundError('Business', businessId);
  return business;
}

/** Like `getBusiness`, and blocks other edits until `transaction` ends. Inserts that refer to it are not blocked. */
export async function lockBusiness(transaction: DatabaseTransaction, businessId: string): Promise<BusinessRow> {
  const business = await transaction<BusinessRow>('businesses').where({ id: businessId }).forNoKeyUpdate().first();
  if (!business) throw new NotFoundError('Business', businessId);
  return business;
}

/** The access check that every owner operation starts with. */
export async function getOwnedBusiness(database: Database, userId: string, businessId: string): Promise<BusinessRow> {
  const business = await getBusiness(database, businessId);
  if (business.owner_id !== userId) throw new NotFoundError('Business', businessId);
  return business;
}
