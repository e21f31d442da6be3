import { DEMO_BUSINESS_NAMES } from '../../demo/directory/featured-businesses.ts';
import { fillField, pressButton, type SceneContext } from '../scene.ts';
import { createListScenes, createPageScenes, createRowPath, type ConsoleScene } from './console-scene.ts';

const OLIVE_GRILL = { name: DEMO_BUSINESS_NAMES.oliveGrill };

const IMPORT_CSV = `Name,Category,Halal status,Address,Latitude,Longitude,Notes
Cedar Bakery,cafe,declared,"3 Sample Lane, London N1",51.5402,-0.1021,Opens early
Marrakesh Kitchen,restaurant,declared,"88 Sample Road, London N4",51.5671,-0.1063,
Marrakesh Kitchen,restaurant,declared,"88 Sample Road, London N4",51.5671,-0.1063,
Noor Fabrics,fashion,,"7 Sample Street, London E7",51.5465,0.0301,
Bosphorus Grocer,grocery,declared,"21 Sample Way, London N16",,,`;

async function uploadImportFile({ page }: SceneContext, content: string): Promise<void> {
  await pressButton(page, 'Upload a file');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'north-london.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await page.getByLabel('Category').selectOption('restaurant');
  await pressButton(page, 'Check file');
  await page.getByRole('heading', { name: 'Checking the file' }).waitFor();
  await page.getByRole('button', { name: 'Dismiss' }).click();
}

async function checkImportFile(context: SceneContext, content: string): Promise<void> {
  await uploadImportFile(context, content);
  await context.stack.context.jobQueue.runQueuedJobs(context.stack.context);
  await context.page.getByRole('heading', { name: 'Checking the file' }).waitFor({ state: 'detached' });
}

export const directoryScenes: ConsoleScene[] = [
  ...createListScenes('businesses'),
  { name: 'businesses-expiring', path: 'businesses?view=expiring' },
  { name: 'businesses-no-matches', path: 'businesses?search=zzzz' },
  ...createPageScenes(
    'business',
    createRowPath('businesses/:id', 'businesses', OLIVE_GRILL),
    /\/admin\/api\/businesses\//,
  ),
  {
    name: 'business-flagged',
    path: createRowPath('businesses/:id', 'businesses', { name: DEMO_BUSINESS_NAMES.longName }),
    isMain: true,
    prepare: ({ stack }) =>
      stack.context
        .database('businesses')
        .where({ name: DEMO_BUSINESS_NAMES.longName })
        .update({ review_reason: 'north-london.csv marks it as not halal.' }),
  },
  {
    name: 'business-suspension',
    path: createRowPath('businesses/:id', 'businesses', { name: DEMO_BUSINESS_NAMES.arabicName }),
    act: ({ page }) => pressButton(page, 'Suspend'),
  },
  { name: 'business-edit', path: createRowPath('businesses/:id/edit', 'businesses', OLIVE_GRILL), isMain: true },
  { name: 'business-new-invalid', path: 'businesses/new', act: ({ page }) => pressButton(page, 'Add business') },
  ...createListScenes('curated-lists'),
  {
    name: 'curated-lists-search',
    path: 'curated-lists',
    async act({ page }) {
      await fillField(page, 'Add a business by name', 'grill');
      await page.getByRole('option').first().waitFor();
    },
  },
  { name: 'import-upload', path: 'imports', act: ({ page }) => pressButton(page, 'Upload a file') },
  { name: 'import-dry-run', path: 'imports', isMain: true, act: (context) => checkImportFile(context, IMPORT_CSV) },
  { name: 'import-failed', path: 'imports', act: (context) => checkImportFile(context, 'Shopping list\nmilk') },
  { name: 'import-progress', path: 'imports', act: (context) => uploadImportFile(context, IMPORT_CSV) },
  ...createListScenes('imports'),
];
