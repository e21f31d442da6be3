import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';

export function createDashboardRouter(_context: Context): Router {
  return Router();
}
