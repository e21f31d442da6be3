import { getBusiness } from '@halal/server/features/businesses/access';
import { insertBusiness } from '@halal/server/features/businesses/writes';
import { rejectChange } from '@halal/server/features/listings/admin-service';
import { submitListingChange } from '@halal/server/features/listings/service';
import { DEMO_EMAILS } from '../../demo/accounts.ts';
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
  type SceneContext,
} from '../scene.ts';

const { oliveGrill, ownersCafe } = DEMO_BUSINESS_NAMES;
const SUSPENDED_BUSINESS_NAME = 'مطعم الريحان للمشويات والمأكولات الشامية';

function createOwnerScene(name: string, subpath: string, businessName = oliveGrill): PhoneScene {
  const path = async (stack: LocalStack): Promise<string> =>
    `/owner/${await findBusinessId(stack, businessName)}/${subpath}`;
  return { name, account: 'owner', path };
}

async function prepareChanges({ stack, userId }: SceneContext & { userId: string | null }): Promise<void> {
  if (!userId) throw new Error('A listing scene needs a signed-in account');
  const { context } = stack;
  const business = await getBusiness(context.database, await findBusinessId(stack, ownersCafe));
  const admin = await context.database('users').where({ email: DEMO_EMAILS.admin }).first<{ id: string }>('id');
  const location = { address: '14 Sample Wharf, London E1', lat: business.lat, lng: business.lng };
  const { changes } = await submitListingChange(context, { userId, business }, { kind: 'location', values: location });
  for (const { id } of changes) await rejectChange(context, admin.id, id, 'The pin is still at your old address.');

  const identity = { name: 'Cardamom Coffee & Books', category: business.category, cuisines: business.cuisines };
  await submitListingChange(context, { userId, business }, { kind: 'name', values: identity });
}

async function prepareSuspendedBusiness({
  stack: { context },
  userId,
}: SceneContext & { userId: string | null }): Promise<void> {
  await insertBusiness(context.database, {
    owner_id: userId,
    status: 'suspended',
    name: SUSPENDED_BUSINESS_NAME,
    category: 'restaurant',
    halal_status: 'certified',
    certifier: 'Sample Halal Board',
    certificate_expires_on: '2020-01-31',
    lat: 53.797,
    lng: -1.54,
    created_at: context.clock.now(),
  });
}

async function enterIrregularHours({ page }: SceneContext): Promise<void> {
  await pressButton(page, 'Day by day');
  await page.getByRole('switch', { name: 'Monday' }).click();
  await fillField(page, 'Friday: opening time', '09:00');
  await fillField(page, 'Friday: closing time', '12:30');
  await pressButton(page, 'Friday: add hours after a break');
  await fillField(page, 'Saturday: opening time', '18:00');
  await fillField(page, 'Saturday: closing time', '02:00');
  await pressButton(page, 'Add Ramadan');
  await pressButton(page, 'Add Eid');
}

async function openTakenDownDeal({ page, stack }: SceneContext): Promise<void> {
  const deals = stack.context.database('deals').where({ title: 'Iftar set menu' });
  await deals.clone().update({ is_taken_down: true });
  await pressButton(page, 'Drafts');
  await page.getByText('Taken down by our team').waitFor();
  await deals.update({ is_taken_down: false });
}

async function prepareLongDeals({ stack }: SceneContext): Promise<void> {
  const { database, clock } = stack.context;
  const draft = {
    business_id: await findBusinessId(stack, ownersCafe),
    starts_on: '2099-03-01',
    ends_on: '2099-03-30',
    created_at: clock.now(),
  };
  await database('deals').insert([
    {
      ...draft,
      title: 'Two cardamom lattes and a pistachio croissant for the price of one, every day',
      description: 'Eating in or taking away, until the pastries run out. '.repeat(4),
      code: 'WEEKDAYMORNINGSPECIAL24',
    },
    { ...draft, title: 'قهوة عربية مجانية مع كل طبق حلويات', description: 'طوال شهر رمضان المبارك، بعد صلاة التراويح.' },
  ]);
}

export const scenes: PhoneScene[] = [
  { ...createOwnerScene('listing', 'listing'), height: 1000, isMain: true },
  { ...createOwnerScene('listing-changes', 'listing', ownersCafe), prepare: prepareChanges },
  {
    ...createOwnerScene('listing-suspended', 'listing', SUSPENDED_BUSINESS_NAME),
    account: 'newMember',
    prepare: prepareSuspendedBusiness,
  },
  { ...createOwnerScene('listing-loading', 'listing'), prepare: (context) => stallRequests(context, /listing/) },
  { ...createOwnerScene('listing-error', 'listing'), prepare: (context) => failRequests(context, /listing/) },
  { ...createOwnerScene('listing-photos', 'listing/photos'), isMain: true },
  ...['hours', 'contact', 'name', 'location', 'payout'].map((section) =>
    createOwnerScene(`listing-${section}`, `listing/${section}`),
  ),
  { ...createOwnerScene('listing-halal', 'listing/halal'), height: 1500 },
  {
    ...createOwnerScene('listing-hours-irregular', 'listing/hours'),
    act: enterIrregularHours,
    height: 2100,
    isMain: true,
  },
  {
    ...createOwnerScene('listing-offline', 'listing/contact'),
    act: ({ page }) => setDeviceState(page, { isOnline: false }),
  },

  { ...createOwnerScene('deals-live', 'deals'), isMain: true },
  ...['scheduled', 'draft', 'ended'].map((state) => createOwnerScene(`deals-${state}`, `deals?state=${state}`)),
  createOwnerScene('deals-empty', 'deals?state=scheduled', ownersCafe),
  { ...createOwnerScene('deals-taken-down', 'deals'), act: openTakenDownDeal },
  {
    ...createOwnerScene('deals-long-content', 'deals?state=draft', ownersCafe),
    prepare: prepareLongDeals,
    isMain: true,
  },
  { ...createOwnerScene('deals-offline', 'deals'), act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  { ...createOwnerScene('deals-loading', 'deals'), prepare: (context) => stallRequests(context, /deals/) },
  { ...createOwnerScene('deals-error', 'deals'), prepare: (context) => failRequests(context, /deals/) },
  { ...createOwnerScene('deals-new', 'deals/new'), height: 1100, isMain: true },
  { ...createOwnerScene('deals-invalid', 'deals/new'), act: ({ page }) => pressButton(page, 'Publish deal') },
  { ...createOwnerScene('deals-edit', 'deals'), act: ({ page }) => pressButton(page, /^Edit: /), height: 1150 },
];
