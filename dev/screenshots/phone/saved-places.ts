import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { insertBusiness } from '@halal/server/features/businesses/writes';
import { syncSavedPlaces } from '@halal/server/features/saved-places/sync';
import { DEMO_BUSINESS_NAMES } from '../../demo/directory/featured-businesses.ts';
import type { LocalStack } from '../../local-stack.ts';
import {
  failRequests,
  findBusinessId,
  pressButton,
  setDeviceState,
  stallRequests,
  type PhoneScene,
  type SceneContext,
} from '../scene.ts';

async function savePlaces(
  stack: LocalStack,
  userId: string | null,
  businessIds: string[],
  listName: 'favorites' | 'visited',
): Promise<void> {
  const deviceTime = stack.context.clock.now().toISOString();
  const edit = listName === 'favorites' ? { favorite: true } : { visitedAt: deviceTime };
  const changes = businessIds.map((businessId) => ({ businessId, updatedAt: deviceTime, ...edit }));
  if (userId) await syncSavedPlaces(stack.context, userId, { deviceTime, changes });
}

/** Inserts a business of the scene's own, far from the demo directory, so that suspending it affects no other scene. */
function insertRemoteBusiness({ context }: LocalStack, name: string): Promise<BusinessRow> {
  return insertBusiness(context.database, {
    name,
    status: 'approved',
    category: 'cafe',
    halal_status: 'declared',
    address: '4 Sample Street, Leeds',
    lat: 53.8,
    lng: -1.55,
    created_at: context.clock.now(),
  });
}

async function suspendBusiness({ context }: LocalStack, name: string): Promise<void> {
  await context.database('businesses').where({ name }).update({ status: 'suspended' });
}

async function saveSuspendedBusiness(stack: LocalStack, userId: string | null): Promise<void> {
  const { id, name } = await insertRemoteBusiness(stack, 'Mint & Date Tea Room');
  await savePlaces(stack, userId, [id], 'favorites');
  await suspendBusiness(stack, name);
}

async function removeFirstFavorite({ page }: SceneContext): Promise<void> {
  await pressButton(page, /^Remove .* from favorites$/);
}

const memberScene = { account: 'member', path: '/saved' } as const;
const newMemberScene = { account: 'newMember', path: '/saved' } as const;

export const scenes: PhoneScene[] = [
  { ...memberScene, name: 'saved-favorites', isMain: true },
  { ...memberScene, name: 'saved-visited', act: ({ page }) => pressButton(page, 'Visited') },
  { ...memberScene, name: 'saved-reacted', act: ({ page }) => pressButton(page, 'Reacted') },
  { ...newMemberScene, name: 'saved-empty' },
  { ...newMemberScene, name: 'saved-empty-visited', act: ({ page }) => pressButton(page, 'Visited') },
  {
    ...newMemberScene,
    name: 'saved-empty-offline',
    async act({ page }) {
      await page.getByText('No places yet').waitFor();
      await setDeviceState(page, { isOnline: false });
    },
  },
  { name: 'saved-guest', account: 'guest', path: '/saved' },
  { ...memberScene, name: 'saved-loading', prepare: (context) => stallRequests(context, /saved-places/) },
  { ...memberScene, name: 'saved-error', prepare: (context) => failRequests(context, /saved-places/) },
  {
    ...memberScene,
    name: 'saved-offline',
    async act(context) {
      await context.page
        .getByRole('button', { name: /from favorites/ })
        .first()
        .waitFor();
      await setDeviceState(context.page, { isOnline: false });
      await removeFirstFavorite(context);
    },
  },
  {
    ...memberScene,
    name: 'saved-sync-failed',
    prepare: (context) => failRequests(context, /saved-places\/sync/),
    act: removeFirstFavorite,
  },
  {
    ...newMemberScene,
    name: 'saved-unavailable',
    isMain: true,
    async prepare({ stack, userId }) {
      const { longName, arabicName } = DEMO_BUSINESS_NAMES;
      const demoIds = await Promise.all([longName, arabicName].map((name) => findBusinessId(stack, name)));
      await savePlaces(stack, userId, demoIds, 'favorites');
      await saveSuspendedBusiness(stack, userId);
    },
  },
  {
    ...newMemberScene,
    name: 'saved-dropped-change',
    async prepare({ stack, userId }) {
      const { id } = await insertRemoteBusiness(stack, 'Cardamom Corner');
      await savePlaces(stack, userId, [id], 'visited');
    },
    async act({ page, stack }) {
      await pressButton(page, 'Visited');
      await page.getByText('Cardamom Corner').waitFor();
      await suspendBusiness(stack, 'Cardamom Corner');
      await pressButton(page, 'Add Cardamom Corner to favorites');
      await page.getByRole('button', { name: 'Dismiss' }).waitFor();
    },
  },
  {
    name: 'saved-detail-marked',
    account: 'member',
    path: async (stack) => `/businesses/${await findBusinessId(stack, DEMO_BUSINESS_NAMES.oliveGrill)}`,
    async act({ page }) {
      await page.getByRole('button', { name: 'Mark visited' }).waitFor();
      // Offline, so that the edits do not reach the demo data that other scenes show.
      await setDeviceState(page, { isOnline: false });
      for (const name of ['Mark visited', 'Go again', /^Add .* to favorites$/]) await pressButton(page, name);
    },
  },
  {
    ...newMemberScene,
    name: 'saved-detail-unavailable',
    prepare: ({ stack, userId }) => saveSuspendedBusiness(stack, userId),
    act: ({ page }) => pressButton(page, /^Mint/),
  },
];
