import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// Without these, Chromium contacts Google's hosts at every start.
const OFFLINE_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromiumExecutable(): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = process.env;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH="${configuredPath}" does not exist`);
    return configuredPath;
  }
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Starts the machine's own Chromium, headless: the one at CHROMIUM_PATH, or else the first on PATH. */
export function launchChromium(): Promise<Browser> {
  // Hinting rounds glyph widths on Linux, which spaces text differently than phones and other desktops do.
  return chromium.launch({
    executablePath: findChromiumExecutable(),
    args: [...OFFLINE_FLAGS, '--font-render-hinting=none'],
  });
}
