import type { Browser } from 'playwright-core';
import type { LocalStack } from '../../local-stack.ts';

export async function captureConsoleScenes(_options: {
  browser: Browser;
  stack: LocalStack;
  outputDirectory: string;
  namePattern: RegExp;
}): Promise<void> {
  await Promise.resolve();
}
