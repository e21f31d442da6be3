import type { Page } from 'playwright-core';
import { DEMO_BUSINESS_NAMES } from '../../demo/directory/featured-businesses.ts';
import type { LocalStack } from '../../local-stack.ts';
import {
  failRequests,
  fillField,
  findBusinessId,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
} from '../scene.ts';

async function fillRecommendation(page: Page, name: string): Promise<void> {
  await fillField(page, 'Business name', name);
  await pressButton(page, 'Restaurant');
  await page.getByRole('radio', { name: 'Halal certified' }).click();
  await fillField(page, 'Address', '12 Sample Road, London E1');
  await pressButton(page, 'Find address on the map');
  await page.getByText('Pin placed').waitFor();
}

async function sendRecommendation(page: Page, name: string): Promise<void> {
  await fillRecommendation(page, name);
  await pressButton(page, 'Send recommendation');
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

async function choosePhoto(page: Page, expectedText: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose photo')]);
  await fileChooser.setFiles('apps/mobile/assets/icon.png');
  await page.getByText(expectedText).scrollIntoViewIfNeeded();
}

async function fillFeedback(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Idea' }).click();
  await fillField(page, 'Message', 'It would be lovely to filter by places that are open for suhoor.');
}

async function sendFeedback(page: Page): Promise<void> {
  await fillFeedback(page);
  await pressButton(page, 'Send feedback');
}

async function getReportPath(stack: LocalStack): Promise<string> {
  return `/feedback?businessId=${await findBusinessId(stack, DEMO_BUSINESS_NAMES.oliveGrill)}`;
}

const recommend = { account: 'newMember', path: '/recommend' } as const;
const list = { account: 'member', path: '/recommendations' } as const;
const feedback = { account: 'newMember', path: '/feedback' } as const;

export const scenes: PhoneScene[] = [
  { ...recommend, name: 'recommend', isMain: true },
  { ...recommend, name: 'recommend-filled', height: 1560, act: ({ page }) => fillRecommendation(page, 'Mandi Tent') },
  { ...recommend, name: 'recommend-invalid', act: ({ page }) => pressButton(page, 'Send recommendation') },
  { ...recommend, name: 'recommend-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  {
    ...recommend,
    name: 'recommend-uploading',
    prepare: (context) => stallRequests(context, /uploads$/),
    act: ({ page }) => choosePhoto(page, 'Uploading…'),
  },
  {
    ...recommend,
    name: 'recommend-upload-failed',
    prepare: (context) => failRequests(context, /uploads$/),
    act: ({ page }) => choosePhoto(page, 'Retry'),
  },
  { ...recommend, name: 'recommend-sent', act: ({ page }) => sendRecommendation(page, 'Mandi Tent') },
  {
    ...recommend,
    name: 'recommend-duplicate',
    async prepare({ page, stack }) {
      const place = await stack.context
        .database('businesses')
        .where({ name: DEMO_BUSINESS_NAMES.oliveGrill })
        .first<object>('id', 'lat', 'lng', 'address as formattedAddress');
      await page.route('**/places/geocode', (route) =>
        route.fulfill({ json: { place: { ...place, precision: 'street' } } }),
      );
    },
    act: ({ page }) => sendRecommendation(page, 'The Olive Grill'),
  },
  { ...list, name: 'recommendations', isMain: true },
  { ...list, name: 'recommendations-empty', account: 'newMember' },
  { ...list, name: 'recommendations-loading', prepare: (context) => stallRequests(context, /recommendations/) },
  { ...list, name: 'recommendations-error', prepare: (context) => failRequests(context, /recommendations/) },
  { ...feedback, name: 'feedback', isMain: true, act: ({ page }) => fillFeedback(page) },
  { ...feedback, name: 'feedback-invalid', act: ({ page }) => pressButton(page, 'Send feedback') },
  {
    ...feedback,
    name: 'feedback-failed',
    prepare: (context) => failRequests(context, /feedback/),
    act: ({ page }) => sendFeedback(page),
  },
  { ...feedback, name: 'feedback-sent', act: ({ page }) => sendFeedback(page) },
  { ...feedback, name: 'feedback-report', path: getReportPath },
];
