import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';

export function createListingsAdminRouter(_context: Context): Router {
  return Router();
}
