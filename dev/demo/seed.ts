import type { Context } from '@halal/server/infrastructure/context';
import { sendUserMailJob } from '@halal/server/infrastructure/mailer';
import { seedAccounts } from './accounts.ts';
import { seedActivity } from './activity.ts';
import { seedApplications } from './applications.ts';
import { seedDirectory } from './directory.ts';
import { seedPayments } from './payments.ts';
import { seedRecommendations } from './recommendations.ts';
import { seedSavedPlaces } from './saved-places.ts';

/** Fills an empty database with fictional demo data. A database that has users is left unchanged. */
export async function seedDemoData(context: Context): Promise<void> {
  if (await context.database('users').first('id')) return;

  const accounts = await seedAccounts(context);
  await seedDirectory(context, accounts);
  await seedSavedPlaces(context, accounts);
  await seedPayments(context, accounts);
  await seedApplications(context, accounts);
  await seedRecommendations(context, accounts);
  await seedActivity(context, accounts);
  // The seeded history queued e-mails, which would bury sign-in codes in the terminal.
  await context.database('pgboss.job').where({ name: sendUserMailJob.name }).delete();
}
