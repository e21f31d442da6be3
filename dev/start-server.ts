import { waitForShutdownSignal } from '@halal/server/infrastructure/shutdown';
import { runEntryPoint } from '@halal/server/infrastructure/startup-error';
import { startDevelopmentServer } from './development-server.ts';

await runEntryPoint(async () => {
  const stack = await startDevelopmentServer();
  await waitForShutdownSignal();
  await stack.close();
});
