import { randomUUID } from 'node:crypto';
import { BADGES } from '@halal/domain/badges';
import { recordBadgeEvent } from '@halal/server/features/rewards/badges';
import type { Page } from 'playwright-core';
import type { LocalStack } from '../../local-stack.ts';
import { failRequests, pressButton, setDeviceState, stallRequests, type PhoneScene } from '../scene.ts';

const userIdsByPage = new WeakMap<Page, string | null>();

async function earnScoutBadge({ context }: LocalStack, userId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    for (let index = 0; index < BADGES.scout.target; index++) {
      await recordBadgeEvent(context, transaction, { userId, badgeKey: 'scout', referenceId: randomUUID() });
    }
  });
}

const profileScene = { account: 'member', path: '/profile' } as const;
const pointsScene = { account: 'member', path: '/points' } as const;

export const scenes: PhoneScene[] = [
  { ...profileScene, name: 'profile', isMain: true },
  { ...profileScene, name: 'profile-new-member', account: 'newMember', height: 960 },
  { ...profileScene, name: 'profile-guest', account: 'guest' },
  { ...profileScene, name: 'profile-loading', prepare: (context) => stallRequests(context, /rewards/) },
  { ...profileScene, name: 'profile-error', prepare: (context) => failRequests(context, /rewards/) },
  {
    ...profileScene,
    name: 'profile-offline',
    async act({ page }) {
      await page.getByText('Scout').first().waitFor();
      await setDeviceState(page, { isOnline: false });
    },
  },
  { ...profileScene, name: 'profile-badge-goal', act: ({ page }) => pressButton(page, /^Scout/) },
  {
    ...profileScene,
    name: 'profile-badge-earned',
    account: 'newMember',
    isMain: true,
    prepare: async ({ page, userId }) => userIdsByPage.set(page, userId),
    async act({ page, stack }) {
      await page.getByText('Scout').waitFor();
      await setDeviceState(page, { appStatus: 'background' });
      await earnScoutBadge(stack, userIdsByPage.get(page) ?? '');
      await setDeviceState(page, { appStatus: 'active' });
      await page.getByRole('dialog').waitFor();
    },
  },
  { ...pointsScene, name: 'points', isMain: true },
  { ...pointsScene, name: 'points-empty', account: 'newMember' },
  { ...pointsScene, name: 'points-loading', prepare: (context) => stallRequests(context, /rewards\/points/) },
  { ...pointsScene, name: 'points-error', prepare: (context) => failRequests(context, /rewards\/points/) },
  { name: 'points-rules', account: 'member', path: '/points/rules' },
];
