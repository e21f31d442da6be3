import { waitForShutdownSignal } from '@halal/server/infrastructure/shutdown';
import { runEntryPoint } from '@halal/server/infrastructure/startup-error';
import { concurrently } from 'concurrently';
import { API_PORT, startDevelopmentServer } from './development-server.ts';

// The fakes take the ports right after the API's.
const EXPO_PORT = API_PORT + 3;
const PREVIEW_PORT = API_PORT + 4;

await runEntryPoint(async () => {
  const stack = await startDevelopmentServer();
  const localApiUrl = `http://localhost:${API_PORT}`;
  const env = { EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
  // On SIGINT and SIGTERM, concurrently ends each of these with its child processes.
  const { result } = concurrently([
    { name: 'console', command: 'npx vite build --watch --logLevel warn', cwd: 'apps/admin' },
    {
      name: 'phone',
      command: `npx expo start --go --port ${EXPO_PORT}`,
      cwd: 'apps/mobile',
      env: { ...env, EXPO_PUBLIC_API_URL: stack.apiUrl },
    },
    {
      name: 'preview',
      command: `npx expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: { ...env, EXPO_PUBLIC_API_URL: localApiUrl },
    },
  ]);
  const childrenExited = Promise.allSettled([result]);

  console.log(`Console:        ${localApiUrl}/admin`);
  console.log(`Preview:        http://localhost:${PREVIEW_PORT}`);
  console.log(`Expo Go:        exp://${new URL(stack.apiUrl).hostname}:${EXPO_PORT}`);

  await waitForShutdownSignal();
  await childrenExited;
  await stack.close();
});
