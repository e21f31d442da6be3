import { closeContext, createContext } from './create-context.ts';
import { assertSecretKeyUnchanged } from './features/settlements/secret-key.ts';
import { loadConfig } from './infrastructure/config.ts';
import { startHttpListener } from './infrastructure/http-listener.ts';
import { waitForShutdownSignal } from './infrastructure/shutdown.ts';
import { runEntryPoint } from './infrastructure/startup-error.ts';
import { createServer } from './server.ts';

await runEntryPoint(async () => {
  const context = await createContext(loadConfig(process.env));
  await assertSecretKeyUnchanged(context);
  await context.jobQueue.startWorkers(context);
  const listener = await startHttpListener(createServer(context), context.config.PORT);
  context.logger.info({ port: listener.port }, 'Server started');

  await waitForShutdownSignal();
  await listener.close();
  await closeContext(context);
  context.logger.info('Server stopped');
});
