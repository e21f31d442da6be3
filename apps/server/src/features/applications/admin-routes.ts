import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';

export function createApplicationsAdminRouter(_context: Context): Router {
  return Router();
}
