import { idParamsSchema } from '@halal/contracts/common';
import type { Request } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { getOwnedBusiness, lockBusiness } from './access.ts';
import type { BusinessRow } from './rows.ts';

export interface OwnerAccess {
  userId: string;
  business: BusinessRow;
}

/** Starts a route under `/owner/businesses/:id`. Answers 404 unless the signed-in user owns that business. */
export async function authenticateOwner(context: Context, request: Request): Promise<OwnerAccess> {
  const user = await authenticateUser(context, request);
  const { id } = parseInput(idParamsSchema, request.params);
  return { userId: user.id, business: await getOwnedBusiness(context.database, user.id, id) };
}

/** Like `lockBusiness`, and checks the owner again, who may have deleted their account since `authenticateOwner`. */
export async function lockOwnedBusiness(transaction: DatabaseTransaction, access: OwnerAccess): Promise<BusinessRow> {
  const business = await lockBusiness(transaction, access.business.id);
  if (business.owner_id !== access.userId) throw new NotFoundError('Business', business.id);
  return business;
}
