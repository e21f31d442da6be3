import path from 'node:path';
import { upsertUser } from '@halal/server/features/auth/users';
import type { Browser, Page } from 'playwright-core';
import {
  buildConsole,
  createConsolePage,
  DESKTOP_SIZE,
  resetConsolePage,
  storeConsoleSession,
  waitUntilLoaded,
} from '../../console-browser.ts';
import { DEMO_EMAILS } from '../../demo/accounts.ts';
import type { LocalStack } from '../../local-stack.ts';
import type { ConsoleScene } from './console-scene.ts';
import { directoryScenes } from './directory-scenes.ts';
import { moneyScenes } from './money-scenes.ts';
import { reviewScenes } from './review-scenes.ts';
import { serviceScenes } from './service-scenes.ts';

const LAPTOP_SIZE = { width: 1100, height: 760 };
const NARROW_SIZE = { width: 390, height: 844 };

/** Lets images decode and charts measure their container, which no event reports. */
const SETTLE_MS = 250;

interface ConsoleCaptureOptions {
  browser: Browser;
  stack: LocalStack;
  outputDirectory: string;
  namePattern: RegExp;
}

async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: filePath, quality: 90, animations: 'disabled' });
}

/** A taller window shows a long page whole. A full-page capture would misplace the sticky sidebar instead. */
async function fitWindowToPage(page: Page, size: { width: number; height: number }): Promise<void> {
  await page.setViewportSize(size);
  if (await page.getByRole('dialog').first().isVisible()) return;
  await page.setViewportSize({ ...size, height: await page.evaluate(() => document.documentElement.scrollHeight) });
}

async function captureScene(
  { browser, stack, outputDirectory }: ConsoleCaptureOptions,
  scene: ConsoleScene,
): Promise<void> {
  const { database, clock } = stack.context;
  const admin = await upsertUser(database, DEMO_EMAILS.admin, undefined, clock.now());
  await using page = await createConsolePage(browser, stack);
  const getFilePath = (variant: string): string => path.join(outputDirectory, `console-${scene.name}.${variant}.jpg`);

  await resetConsolePage(page);
  if (!scene.isSignedOut) await storeConsoleSession(page, stack, admin);
  await scene.prepare?.({ page, stack });
  await page.goto(typeof scene.path === 'string' ? `./${scene.path}` : await scene.path(stack));
  if (scene.isLoading) await page.getByRole('status', { name: 'Loading' }).first().waitFor();
  else await waitUntilLoaded(page);
  await scene.act?.({ page, stack });

  await fitWindowToPage(page, DESKTOP_SIZE);
  await saveScreenshot(page, getFilePath('light'));
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, getFilePath('dark'));
  if (scene.isMain) {
    await page.emulateMedia({ colorScheme: 'light' });
    await fitWindowToPage(page, LAPTOP_SIZE);
    await saveScreenshot(page, getFilePath('laptop'));
    await page.setViewportSize(NARROW_SIZE);
    await saveScreenshot(page, getFilePath('narrow'));
  }
  const [pageError] = await page.pageErrors();
  if (pageError) throw pageError;
}

/** Builds the console and writes the screenshots of the scenes that match `namePattern`. */
export async function captureConsoleScenes(options: ConsoleCaptureOptions): Promise<void> {
  const scenes = [...serviceScenes, ...reviewScenes, ...directoryScenes, ...moneyScenes].filter(({ name }) =>
    options.namePattern.test(`console-${name}`),
  );
  if (scenes.length > 0) await buildConsole();
  for (const scene of scenes) {
    try {
      await captureScene(options, scene);
      console.log(`Captured console-${scene.name}`);
    } catch (error) {
      console.error(`Scene console-${scene.name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}
