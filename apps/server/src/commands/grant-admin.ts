import { emailSchema } from '@halal/contracts/auth';
import { systemClock } from '@halal/domain/time';
import { grantAdminRole } from '../features/auth/users.ts';
import { StartupError } from '../infrastructure/startup-error.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (database) => {
  const argument = process.argv[2];
  const email = emailSchema.safeParse(argument).data;
  if (!email) throw new StartupError(`EMAIL=${argument} is not an e-mail address. Usage: npm run admin:grant -- EMAIL`);

  await grantAdminRole(database, email, systemClock.now());
  console.log(`${email} has the admin role.`);
});
