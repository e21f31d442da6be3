import type { User } from '@halal/contracts/auth';
import { getOnlyRow, type Database } from '../../infrastructure/database.ts';

export interface UserRow {
  id: string;
  email: string;
  display_name: string | null;
  is_admin: boolean;
  points_balance: number;
  created_at: Date;
}

/** Returns the user with `email`, created if missing. `displayName` never replaces an existing name. */
export async function upsertUser(
  database: Database,
  email: string,
  displayName: string | undefined,
  now: Date,
): Promise<UserRow> {
  const rows = await database<UserRow>('users')
    .insert({ email, display_name: displayName ?? null, created_at: now })
    .onConflict('email')
    .merge({ display_name: database.raw('coalesce(users.display_name, excluded.display_name)') })
    .returning('*');
  return getOnlyRow(rows);
}

export async function grantAdminRole(database: Database, email: string, now: Date): Promise<void> {
  await database<UserRow>('users')
    .insert({ email, is_admin: true, created_at: now })
    .onConflict('email')
    .merge(['is_admin']);
}

export async function setDisplayName(database: Database, userId: string, displayName: string): Promise<UserRow> {
  return getOnlyRow(
    await database<UserRow>('users').where({ id: userId }).update({ display_name: displayName }).returning('*'),
  );
}

/** The owner role is derived: a business gets its `owner_id` only when an application is approved. */
export async function loadUserWithRoles(database: Database, row: UserRow): Promise<User> {
  const roles: User['roles'] = ['member'];
  if (await database('businesses').where({ owner_id: row.id }).first('id')) roles.push('owner');
  if (row.is_admin) roles.push('admin');
  return {
    id: row.id,
    displayName: row.display_name,
    email: row.email,
    roles,
    pointsBalance: row.points_balance,
    createdAt: row.created_at.toISOString(),
  };
}
