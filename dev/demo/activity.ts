import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';

export async function seedActivity(_context: Context, _accounts: DemoAccounts): Promise<void> {
  await Promise.resolve();
}
