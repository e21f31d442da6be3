import { randomUUID } from 'node:crypto';
import type { LocalStack } from '../../local-stack.ts';
import {
  failRequests,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
  type SceneContext,
} from '../scene.ts';

async function chooseAmount({ page }: SceneContext): Promise<void> {
  await pressButton(page, /^Donate to/);
  await pressButton(page, '£20');
}

/** Inserts an inactive cause, which the list of other scenes leaves out. */
function createClosedCausePath(route: string): (stack: LocalStack) => Promise<string> {
  return async ({ context }) => {
    const id = randomUUID();
    await context.database('causes').insert({
      id,
      title: 'Eid gifts for children in hospital',
      description: 'A wrapped gift and a card for each child on the ward. This is a fictional cause.',
      goal_minor: 200_000,
      is_active: false,
      created_at: context.clock.now(),
    });
    return `/${route}/${id}`;
  };
}

const cause = { account: 'member', path: createClosedCausePath('causes') } as const;
const contributions = { account: 'member', path: '/contributions' } as const;
const give = { account: 'member', path: '/give' } as const;

export const scenes: PhoneScene[] = [
  { ...give, name: 'give', isMain: true },
  { ...give, name: 'give-guest', account: 'guest' },
  { ...give, name: 'give-loading', prepare: (context) => stallRequests(context, /causes|contributions/) },
  { ...give, name: 'give-error', prepare: (context) => failRequests(context, /causes|contributions/) },
  { ...give, name: 'give-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  {
    ...give,
    name: 'give-empty',
    account: 'newMember',
    prepare: ({ page, stack }) =>
      page.route(`${stack.apiUrl}/causes`, (route) => route.fulfill({ json: { items: [], nextCursor: null } })),
  },
  { ...give, name: 'give-cause', isMain: true, act: ({ page }) => pressButton(page, 'Winter food parcels') },
  { ...cause, name: 'give-cause-closed' },
  { ...cause, name: 'give-cause-loading', prepare: (context) => stallRequests(context, /causes\//) },
  { ...cause, name: 'give-cause-error', prepare: (context) => failRequests(context, /causes\//) },
  { ...give, name: 'give-donate', isMain: true, act: chooseAmount },
  {
    ...give,
    name: 'give-donate-offline',
    async act(context) {
      await chooseAmount(context);
      await setDeviceState(context.page, { isOnline: false });
    },
  },
  { name: 'give-donate-closed', account: 'member', path: createClosedCausePath('donate') },
  {
    ...give,
    name: 'give-thanks',
    account: 'newMember',
    async act(context) {
      await chooseAmount(context);
      await pressButton(context.page, 'Donate £20.00');
      await pressButton(context.page, 'Confirm £20.00');
    },
  },
  { ...contributions, name: 'give-contributions', isMain: true, height: 1100 },
  { ...contributions, name: 'give-contributions-empty', account: 'newMember' },
  {
    ...contributions,
    name: 'give-contributions-loading',
    prepare: (context) => stallRequests(context, /contributions/),
  },
  { ...contributions, name: 'give-contributions-error', prepare: (context) => failRequests(context, /contributions/) },
];
