import { pressButton } from '../scene.ts';
import { createListScenes, createPageScenes, createRowPath, type ConsoleScene } from './console-scene.ts';

const newApplicationPath = createRowPath('applications/:id', 'applications', { status: 'submitted', is_claim: false });
const pendingRecommendation = { status: 'pending' };

export const reviewScenes: ConsoleScene[] = [
  ...createListScenes('applications'),
  ...createPageScenes('application', newApplicationPath, /\/admin\/api\/applications\//),
  {
    name: 'application-claim',
    path: createRowPath('applications/:id', 'applications', { status: 'inReview', is_claim: true }),
    async act({ page }) {
      await pressButton(page, 'Show details');
      await page.getByText('Account holder').waitFor();
    },
  },
  {
    name: 'application-approval',
    path: newApplicationPath,
    async act({ page }) {
      await pressButton(page, 'Approve');
      await page.getByLabel('Halal status').selectOption('certified');
    },
  },
  {
    name: 'application-rejection',
    path: newApplicationPath,
    async act({ page }) {
      await pressButton(page, 'Reject');
      await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
    },
  },
  { name: 'application-rejected', path: createRowPath('applications/:id', 'applications', { status: 'rejected' }) },
  ...createListScenes('listing-changes'),
  ...createPageScenes(
    'listing-change',
    createRowPath('listing-changes/:id', 'listing_changes', { kind: 'halal' }),
    /\/admin\/api\/listing-changes\//,
  ),
  ...createListScenes('recommendations'),
  ...createPageScenes(
    'recommendation',
    createRowPath('recommendations/:id', 'recommendations', pendingRecommendation),
    /\/admin\/api\/recommendations\//,
  ),
  {
    name: 'recommendation-duplicate',
    path: createRowPath('recommendations/:id', 'recommendations', { status: 'duplicate' }),
  },
  {
    name: 'recommendation-accept',
    path: createRowPath('recommendations/:id/accept', 'recommendations', pendingRecommendation),
  },
  ...createListScenes('feedback'),
];
