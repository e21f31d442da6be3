import type { ReviewStatus } from '@halal/contracts/reviews';
import {
  approveApplication,
  rejectApplication,
  startApplicationReview,
} from '@halal/server/features/applications/decisions';
import { submitApplication, withdrawApplication } from '@halal/server/features/applications/service';
import type { Page } from 'playwright-core';
import { DEMO_EMAILS } from '../../demo/accounts.ts';
import {
  createDemoApplicationBody,
  createDemoCertificate,
  DECLARED_DECISION,
  NOODLE_BAR_DETAILS,
} from '../../demo/applications/details.ts';
import {
  failRequests,
  fillField,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
  type SceneContext,
} from '../scene.ts';

type Preparation = NonNullable<PhoneScene['prepare']>;

const DRAFTED_STEPS = ['name', 'location', 'hours', 'contact', 'halal', 'evidence'];

/** Far from the demo position, so that an approved scene's business shows in no other screenshot. */
const REMOTE_DETAILS = { ...NOODLE_BAR_DETAILS, address: '5 Sample Market, Leeds LS1', lat: 53.797, lng: -1.54 };

function prepareApplication(status: ReviewStatus | 'withdrawn'): Preparation {
  return async ({ stack: { context }, userId }) => {
    if (!userId) throw new Error('An application scene needs a signed-in account');
    const admin = await context.database('users').where({ email: DEMO_EMAILS.admin }).first<{ id: string }>('id');
    const { id } = await submitApplication(
      context,
      userId,
      await createDemoApplicationBody(context, userId, REMOTE_DETAILS),
    );
    if (status !== 'submitted') await startApplicationReview(context, admin.id, id);
    if (status === 'withdrawn') await withdrawApplication(context, userId, id);
    if (status === 'approved') await approveApplication(context, admin.id, id, DECLARED_DECISION);
    if (status === 'rejected')
      await rejectApplication(
        context,
        admin.id,
        id,
        'The registration is for another address. Please add a lease or utility bill.',
      );
  };
}

/** Stores a draft on the phone, as an earlier run of the app would have. */
function prepareDraft(confirmedStepCount: number): Preparation {
  return async ({ page, stack: { context }, userId }) => {
    if (!userId) throw new Error('A draft scene needs a signed-in account');
    const demoDetails = { ...NOODLE_BAR_DETAILS, ...createDemoCertificate(context) };
    const { details, ownershipEvidence } = await createDemoApplicationBody(context, userId, demoDetails);
    const draft = {
      claimedBusinessId: null,
      rejectedApplication: null,
      values: { ...details, ownershipEvidence, halalEvidence: [] },
      confirmedSteps: DRAFTED_STEPS.slice(0, confirmedStepCount),
    };
    const storedDraft = JSON.stringify({ state: { draft }, version: 0 });
    await page.addInitScript(
      `localStorage.setItem('users/${userId}/data/application-draft', ${JSON.stringify(storedDraft)})`,
    );
  };
}

async function fillPayoutDetails(page: Page, accountNumber: string): Promise<void> {
  await fillField(page, 'Name on the account', 'Kashgar Noodle Bar Ltd');
  await fillField(page, 'Account number or IBAN', accountNumber);
  await pressButton(page, 'Continue');
}

async function openCompleteReview({ page }: SceneContext): Promise<void> {
  await fillPayoutDetails(page, 'GB82 WEST 1234 5698 7654 32');
  await page.getByRole('button', { name: 'Send application' }).waitFor();
}

function createStepScene(step: string): PhoneScene {
  return {
    name: `apply-step-${step}`,
    account: 'newMember',
    path: `/apply/steps/${step}`,
    prepare: prepareDraft(0),
    isMain: true,
  };
}

const status = { account: 'newMember', path: '/apply' } as const;
const search = { account: 'newMember', path: '/apply/find' } as const;
const lastStep = { account: 'newMember', path: '/apply/steps/payout', prepare: prepareDraft(6) } as const;

export const scenes: PhoneScene[] = [
  { ...status, name: 'apply-introduction', isMain: true },
  { ...status, name: 'apply-loading', prepare: (context) => stallRequests(context, /applications/) },
  { ...status, name: 'apply-error', prepare: (context) => failRequests(context, /applications/) },
  { ...status, name: 'apply-draft', prepare: prepareDraft(3) },
  { ...status, name: 'apply-submitted', prepare: prepareApplication('submitted') },
  { ...status, name: 'apply-in-review', prepare: prepareApplication('inReview'), isMain: true },
  { ...status, name: 'apply-withdrawn', prepare: prepareApplication('withdrawn') },
  { ...status, name: 'apply-approved', prepare: prepareApplication('approved') },
  { ...status, name: 'apply-rejected', prepare: prepareApplication('rejected'), isMain: true },
  {
    ...status,
    name: 'apply-resubmission',
    prepare: prepareApplication('rejected'),
    act: ({ page }) => pressButton(page, 'Edit and send again'),
  },
  { ...search, name: 'apply-find' },
  { ...search, name: 'apply-find-results', act: ({ page }) => fillField(page, 'Business name', 'grill') },
  { ...search, name: 'apply-find-no-results', act: ({ page }) => fillField(page, 'Business name', 'Zyxwv') },
  {
    ...search,
    name: 'apply-find-owned',
    async act({ page }) {
      await fillField(page, 'Business name', 'Olive Grill');
      await pressButton(page, /Olive Grill/);
    },
  },
  { name: 'apply-checklist', account: 'newMember', path: '/apply/review', prepare: prepareDraft(2) },
  { name: 'apply-no-draft', account: 'newMember', path: '/apply/review' },
  ...['name', 'location', 'hours', 'contact', 'evidence', 'payout'].map(createStepScene),
  { ...createStepScene('halal'), height: 1400 },
  {
    ...lastStep,
    name: 'apply-step-invalid',
    act: ({ page }) => fillPayoutDetails(page, 'GB82 WEST 1234 5698 7654 33'),
  },
  { ...lastStep, name: 'apply-review', act: openCompleteReview, isMain: true },
  {
    ...lastStep,
    name: 'apply-review-offline',
    async act(context) {
      await openCompleteReview(context);
      await setDeviceState(context.page, { isOnline: false });
    },
  },
];
