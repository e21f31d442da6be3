import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';

export function createImportsAdminRouter(_context: Context): Router {
  return Router();
}
