import { storeUpload } from '@halal/server/features/uploads/service';
import { pressButton } from '../scene.ts';
import { createListScenes, createPageScenes, createRowPath, type ConsoleScene } from './console-scene.ts';

const PDF_RENDER_MS = 5000;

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
  { name: 'application-evidence', path: newApplicationPath, act: ({ page }) => pressButton(page, 'Enlarge') },
  {
    name: 'application-rejection',
    path: newApplicationPath,
    async act({ page }) {
      await pressButton(page, 'Reject');
      await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
    },
  },
  { name: 'application-rejected', path: createRowPath('applications/:id', 'applications', { status: 'rejected' }) },
  {
    name: 'application-pdf',
    path: createRowPath('applications/:id', 'applications', { status: 'approved' }),
    async prepare({ page, stack: { context } }) {
      await page.setContent('<h1>Shop lease</h1><p>Fictional document, generated as demo data</p>');
      const application = await context
        .database('applications')
        .where({ status: 'approved' })
        .orderBy('created_at', 'desc')
        .first();
      const path = await storeUpload(context, {
        userId: application.user_id,
        purpose: 'evidence',
        content: await page.pdf({ margin: { top: '2cm', left: '2cm' } }),
      });
      await context
        .database('applications')
        .where({ id: application.id })
        .update({ ownership_evidence: [path] });
    },
    // The browser's PDF viewer reports no event when it has drawn the first page.
    act: ({ page }) => page.waitForTimeout(PDF_RENDER_MS),
  },
  ...createListScenes('listing-changes'),
  ...createPageScenes(
    'listing-change',
    createRowPath('listing-changes/:id', 'listing_changes', { kind: 'halal' }),
    /\/admin\/api\/listing-changes\//,
  ),
  {
    name: 'listing-change-certified',
    path: createRowPath('listing-changes/:id', 'listing_changes', { kind: 'name' }),
    prepare: ({ stack: { context } }) =>
      context
        .database('businesses')
        .whereIn('id', context.database('listing_changes').where({ kind: 'name' }).select('business_id'))
        .update({ halal_status: 'certified', certifier: 'Thames Halal Council' }),
    act: ({ page }) => page.getByRole('note').waitFor(),
  },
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
