import type { Page } from 'playwright-core';
import type { LocalStack } from '../local-stack.ts';

export interface SceneContext {
  page: Page;
  /** The server, with demo data. All scenes of a run share it. */
  stack: LocalStack;
}

/** One screen of the phone app in one state. */
export interface PhoneScene {
  /** The file name, starting with the feature: `saved-empty`. */
  name: string;
  /** `newMember` is a fresh account without data; `signedOut` is a first launch. */
  account: 'member' | 'owner' | 'newMember' | 'guest' | 'signedOut';
  path: string | ((stack: LocalStack) => Promise<string>);
  /** Overrides of the preview's `FakeDeviceState`. */
  device?: Record<string, unknown>;
  /** Runs before the page loads: insert rows, or intercept requests. `userId` is null without a session. */
  prepare?: (context: SceneContext & { userId: string | null }) => Promise<unknown>;
  /** Runs after the page has loaded, and brings the screen into its state. */
  act?: (context: SceneContext) => Promise<unknown>;
  /** Also captured 320 points wide, and with 200% text. */
  isMain?: boolean;
  /** A taller window, to show a long screen whole. */
  height?: number;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  const options = { name, exact: true };
  await page.getByRole('button', options).or(page.getByRole('tab', options)).first().click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function setDeviceState(page: Page, state: Record<string, unknown>): Promise<void> {
  await page.evaluate(`fakeDevice.setState(${JSON.stringify(state)})`);
}

/** Leaves API requests whose URL matches `pattern` unanswered, for a loading state. */
export async function stallRequests({ page, stack }: SceneContext, pattern: RegExp): Promise<void> {
  await page.route(
    (url) => url.origin === stack.apiUrl && pattern.test(url.href),
    () => undefined,
  );
}

/** Fails API requests whose URL matches `pattern`, for an error state. */
export async function failRequests({ page, stack }: SceneContext, pattern: RegExp): Promise<void> {
  await page.route(
    (url) => url.origin === stack.apiUrl && pattern.test(url.href),
    (route) => route.abort(),
  );
}

export async function findBusinessId(stack: LocalStack, name: string): Promise<string> {
  const { id } = await stack.context.database('businesses').where({ name }).first<{ id: string }>('id');
  return id;
}
