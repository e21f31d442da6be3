import { Router } from 'express';

export function createConsoleRouter(): Router {
  return Router();
}
