import { idParamsSchema } from '@halal/contracts/common';
import type { Request } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { getOwnedBusiness } from './access.ts';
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
