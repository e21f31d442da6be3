import type { Page } from 'playwright-core';
import type { LocalStack } from '../../local-stack.ts';
import { failRequests, stallRequests, type SceneContext } from '../scene.ts';

/** One page of the console in one state. */
export interface ConsoleScene {
  /** The file name, without the prefix `console-`. */
  name: string;
  /** Relative to /admin/. */
  path: string | ((stack: LocalStack) => Promise<string>);
  isSignedOut?: boolean;
  /** The page stays in its loading state, so the capture does not wait for that to end. */
  isLoading?: boolean;
  /** Also captured at a small laptop's width and a phone's. */
  isMain?: boolean;
  /** Runs before the page loads: insert rows, or intercept requests. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Runs after the page has loaded, and brings it into its state. */
  act?: (context: SceneContext) => Promise<unknown>;
}

/** Returns a scene's `path` that names the newest row of `tableName` that matches `columns`. */
export function createRowPath(
  template: string,
  tableName: string,
  columns: object,
): (stack: LocalStack) => Promise<string> {
  return async ({ context }) => {
    const row = await context
      .database(tableName)
      .where(columns)
      .orderBy('created_at', 'desc')
      .first<{ id: string } | undefined>('id');
    if (!row) throw new Error(`Table ${tableName} has no row with ${JSON.stringify(columns)}`);
    return template.replace(':id', row.id);
  };
}

export async function replaceResponse(page: Page, pattern: RegExp, json: unknown): Promise<void> {
  await page.route(pattern, (route) => route.fulfill({ json }));
}

/** Returns a page with demo data, and in its loading and error states. `requestPattern` matches its main requests. */
export function createPageScenes(name: string, path: ConsoleScene['path'], requestPattern: RegExp): ConsoleScene[] {
  return [
    { name, path, isMain: true },
    { name: `${name}-loading`, path, isLoading: true, prepare: (context) => stallRequests(context, requestPattern) },
    { name: `${name}-error`, path, prepare: (context) => failRequests(context, requestPattern) },
  ];
}

/** Like `createPageScenes` for the list at `path`, with its empty state. */
export function createListScenes(path: string, apiPath = path): ConsoleScene[] {
  const requestPattern = new RegExp(`/admin/api/${apiPath}(\\?|$)`);
  return [
    ...createPageScenes(path, path, requestPattern),
    {
      name: `${path}-empty`,
      path,
      prepare: ({ page }) => replaceResponse(page, requestPattern, { items: [], nextCursor: null }),
    },
  ];
}
