import { grantAdminRole, upsertUser, type UserRow } from '@halal/server/features/auth/users';
import type { Context } from '@halal/server/infrastructure/context';

export const DEMO_EMAILS = {
  member: 'member@example.com',
  owner: 'owner@example.com',
  admin: 'admin@example.com',
};

export interface DemoAccounts {
  member: UserRow;
  owner: UserRow;
  admin: UserRow;
}

export async function seedAccounts({ database, clock }: Context): Promise<DemoAccounts> {
  await grantAdminRole(database, DEMO_EMAILS.admin, clock.now());
  return {
    member: await upsertUser(database, DEMO_EMAILS.member, 'Amina', clock.now()),
    owner: await upsertUser(database, DEMO_EMAILS.owner, 'Yusuf', clock.now()),
    admin: await upsertUser(database, DEMO_EMAILS.admin, 'Maryam', clock.now()),
  };
}
