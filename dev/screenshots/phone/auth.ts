import { failRequests, fillField, pressButton, type PhoneScene, type SceneContext } from '../scene.ts';

async function requestCode({ page }: SceneContext, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
}

async function enterCode(context: SceneContext, email: string, code?: string): Promise<void> {
  await requestCode(context, email);
  await context.page.getByText('Check your e-mail').waitFor();
  await fillField(context.page, 'Six-digit code', code ?? context.stack.mailbox.listMessages(email)[0]?.subject ?? '');
}

const signIn = { account: 'signedOut', path: '/' } as const;

export const scenes: PhoneScene[] = [
  { ...signIn, name: 'sign-in', isMain: true },
  { ...signIn, name: 'sign-in-invalid', act: (context) => requestCode(context, 'amina') },
  {
    ...signIn,
    name: 'sign-in-unreachable',
    prepare: (context) => failRequests(context, /auth/),
    act: (context) => requestCode(context, 'amina@example.com'),
  },
  { ...signIn, name: 'sign-in-wrong-code', act: (context) => enterCode(context, 'amina@example.com', '123456') },
  { ...signIn, name: 'sign-in-name', act: (context) => enterCode(context, 'new@example.com') },
  { name: 'not-found', account: 'guest', path: '/unknown' },
];
