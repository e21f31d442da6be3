import { systemClock } from '@halal/domain/time';
import { verifyLedger } from '../features/ledger/verification.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (database) => {
  const mismatches = await verifyLedger({ database, clock: systemClock });
  if (mismatches.length === 0) {
    console.log('The ledger is consistent.');
    return;
  }
  console.error([...mismatches, `Mismatches: ${mismatches.length}`].join('\n'));
  process.exitCode = 1;
});
