import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';

export async function seedRecommendations(_context: Context, _accounts: DemoAccounts): Promise<void> {
  await Promise.resolve();
}
