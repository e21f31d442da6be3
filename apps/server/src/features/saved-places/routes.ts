import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';

export function createSavedPlacesRouter(_context: Context): Router {
  return Router();
}
