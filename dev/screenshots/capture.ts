import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadDatabaseUrl } from '@halal/server/infrastructure/config';
import { runEntryPoint } from '@halal/server/infrastructure/startup-error';
import { launchChromium } from '../chromium.ts';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../databases.ts';
import { seedDemoData } from '../demo/seed.ts';
import { fakeGeocoder } from '../fake-geocoder.ts';
import { startLocalStack } from '../local-stack.ts';
import { capturePhoneScene, createPhoneContext, type CaptureOptions } from './capture-phone.ts';
import { captureConsoleScenes } from './console/capture-console.ts';
import { buildPreview, servePreview } from './preview-server.ts';
import type { PhoneScene } from './scene.ts';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'phone');
const OUTPUT_DIRECTORY = path.resolve('screenshots');

/** Each file of `SCENE_DIRECTORY` exports `scenes`. */
async function loadPhoneScenes(namePattern: RegExp): Promise<PhoneScene[]> {
  const scenes: PhoneScene[] = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const sceneModule: { scenes: PhoneScene[] } = await import(`./phone/${fileName}`);
    scenes.push(...sceneModule.scenes);
  }
  return scenes.filter((scene) => namePattern.test(scene.name));
}

async function capturePhoneScenes(options: CaptureOptions, scenes: PhoneScene[]): Promise<void> {
  for (const scene of scenes) {
    try {
      await capturePhoneScene(options, scene);
      console.log(`Captured ${scene.name}`);
    } catch (error) {
      console.error(`Scene ${scene.name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

// Usage: npm run screenshots -- [NAME_PATTERN] [--skip-build] [--all-variants]
await runEntryPoint(async () => {
  const { values, positionals } = parseArgs({
    options: { 'skip-build': { type: 'boolean' }, 'all-variants': { type: 'boolean' } },
    allowPositionals: true,
  });
  const namePattern = new RegExp(positionals[0] ?? '');
  const phoneScenes = await loadPhoneScenes(namePattern);
  if (phoneScenes.length > 0 && !values['skip-build']) await buildPreview();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  await using cleanup = new AsyncDisposableStack();
  const databaseUrl = replaceDatabaseName(
    loadDatabaseUrl(process.env),
    `halal_screenshots_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  cleanup.defer(() => dropDatabase(databaseUrl));
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'halal-uploads-'));
  cleanup.defer(() => rm(uploadDirectory, { recursive: true }));
  const environment = { DATABASE_URL: databaseUrl, UPLOAD_DIRECTORY: uploadDirectory, LOG_LEVEL: 'error' };
  const stack = await startLocalStack({
    environment,
    port: 0,
    overrides: { geocoder: fakeGeocoder },
    prepare: seedDemoData,
  });
  cleanup.defer(stack.close);
  const preview = await servePreview();
  cleanup.defer(preview.close);
  const browser = cleanup.use(await launchChromium());

  const options = { stack, outputDirectory: OUTPUT_DIRECTORY };
  await capturePhoneScenes(
    { ...options, browserContext: await createPhoneContext(browser), previewUrl: `http://127.0.0.1:${preview.port}` },
    values['all-variants'] ? phoneScenes.map((scene) => ({ ...scene, isMain: true })) : phoneScenes,
  );
  await captureConsoleScenes({ ...options, browser, namePattern });
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
});
