import {
  failRequests,
  fillField,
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
  { ...give, name: 'give-donate', isMain: true, act: chooseAmount },
  {
    ...give,
    name: 'give-donate-invalid',
    async act(context) {
      await chooseAmount(context);
      await fillField(context.page, 'Amount in GBP', '0.49');
      await pressButton(context.page, 'Donate');
    },
  },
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
  { name: 'give-contributions', account: 'member', path: '/contributions', isMain: true, height: 1100 },
  { name: 'give-contributions-empty', account: 'newMember', path: '/contributions' },
];
