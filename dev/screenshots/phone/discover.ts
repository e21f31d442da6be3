import { insertBusiness } from '@halal/server/features/businesses/writes';
import type { Page } from 'playwright-core';
import { DEMO_BUSINESS_NAMES } from '../../demo/directory/featured-businesses.ts';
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

const LIST_REQUESTS = /discover|nearby/;
const OPEN_SEA = { lat: 55, lng: 3 };
/** Far from the demo directory, so that the other scenes' maps and lists are unchanged. */
const MARKET_HALL = { lat: 55.86, lng: -4.25 };

async function zoomMap(page: Page, wheelPixels: number): Promise<void> {
  await page.getByTestId('map').dispatchEvent('wheel', { deltaY: wheelPixels });
}

async function openList({ page }: SceneContext, listLabel?: string | RegExp): Promise<void> {
  await pressButton(page, 'List');
  if (listLabel) await pressButton(page, listLabel);
}

async function searchFor({ page }: SceneContext, text: string): Promise<void> {
  await pressButton(page, 'Search halal places');
  await fillField(page, 'Search by name', text);
}

/** Selects the restaurant nearest to a point that neither the header nor the preview card covers. */
async function selectCentralPin({ page }: SceneContext): Promise<void> {
  const pins = page.getByRole('button', { name: /, Restaurant$/ });
  await pins.first().waitFor();
  const distances = await pins.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect()).map(({ x, y }) => Math.hypot(x - 170, y - 310)),
  );
  await pins.nth(distances.indexOf(Math.min(...distances))).dispatchEvent('click');
}

/** Opens a business from search, so that the screen has a distance to show. */
async function openBusiness(context: SceneContext, name: string): Promise<void> {
  await searchFor(context, name);
  await context.page.getByText(name, { exact: true }).first().click();
}

async function insertMarketStalls({ stack: { context } }: SceneContext): Promise<void> {
  const stalls = [
    ['Amal Falafel', 'restaurant'],
    ['Date Palm Coffee', 'cafe'],
    ['Hall Butchers', 'grocery'],
    ['Silk Road Scarves', 'fashion'],
    ['Stitch in Time', 'services'],
  ] as const;
  for (const [name, category] of stalls) {
    await insertBusiness(context.database, {
      name,
      category,
      status: 'approved',
      halal_status: 'declared',
      created_at: context.clock.now(),
      ...MARKET_HALL,
    });
  }
}

const discover = { account: 'member', path: '/' } as const;
const oliveGrill: Omit<PhoneScene, 'name'> = {
  account: 'member',
  path: async (stack) => `/businesses/${await findBusinessId(stack, DEMO_BUSINESS_NAMES.oliveGrill)}`,
};

export const scenes: PhoneScene[] = [
  { ...discover, name: 'discover-map' },
  {
    ...discover,
    name: 'discover-map-preview',
    isMain: true,
    act: selectCentralPin,
  },
  {
    ...discover,
    name: 'discover-map-stack',
    isMain: true,
    device: { position: MARKET_HALL },
    prepare: insertMarketStalls,
    act: ({ page }) => pressButton(page, /places at this address/),
  },
  { ...discover, name: 'discover-map-clusters', act: ({ page }) => zoomMap(page, 1200) },
  { ...discover, name: 'discover-map-filtered', act: ({ page }) => pressButton(page, 'Certified') },
  { ...discover, name: 'discover-map-empty', device: { position: OPEN_SEA } },
  { ...discover, name: 'discover-map-error', prepare: (context) => failRequests(context, /bbox/) },
  { ...discover, name: 'discover-map-failed', device: { isMapFailing: true } },
  { ...discover, name: 'discover-location-denied', device: { locationPermission: 'blocked' }, isMain: true },
  {
    ...discover,
    name: 'discover-location-denied-city',
    device: { locationPermission: 'blocked' },
    async act({ page }) {
      await fillField(page, 'Search for a city', 'London');
      await pressButton(page, /^London.*United Kingdom/);
    },
  },
  {
    ...discover,
    name: 'discover-city-search',
    path: '/city',
    act: ({ page }) => fillField(page, 'Search for a city', 'Madinah'),
  },
  {
    ...discover,
    name: 'discover-city-empty',
    path: '/city',
    act: ({ page }) => fillField(page, 'Search for a city', 'Qqq'),
  },
  { ...discover, name: 'discover-filters', isMain: true, act: ({ page }) => pressButton(page, 'Filters') },
  { ...discover, name: 'discover-lists', isMain: true, act: openList },
  { ...discover, name: 'discover-lists-whole', isMain: true, height: 1500, act: openList },
  {
    ...discover,
    name: 'discover-lists-loading',
    prepare: (context) => stallRequests(context, LIST_REQUESTS),
    act: openList,
  },
  {
    ...discover,
    name: 'discover-lists-error',
    prepare: (context) => failRequests(context, LIST_REQUESTS),
    act: openList,
  },
  { ...discover, name: 'discover-lists-empty', device: { position: OPEN_SEA }, act: openList },
  { ...discover, name: 'discover-lists-offline', act: ({ page }) => setDeviceState(page, { isOnline: false }) },
  {
    ...discover,
    name: 'discover-trending',
    isMain: true,
    act: (context) => openList(context, 'See all: Trending this week'),
  },
  {
    ...discover,
    name: 'discover-limited-time',
    isMain: true,
    act: (context) => openList(context, 'See all: Limited time'),
  },
  {
    ...discover,
    name: 'discover-curated-list',
    async act(context) {
      const { title } = await context.stack.context
        .database('curated_lists')
        .orderBy('sort_order')
        .first<{ title: string }>('title');
      await openList(context, title);
    },
  },
  { ...discover, name: 'search-start', act: (context) => searchFor(context, '') },
  { ...discover, name: 'search-results', isMain: true, act: (context) => searchFor(context, 'gril') },
  { ...discover, name: 'search-empty', act: (context) => searchFor(context, 'xylophone') },
  {
    ...discover,
    name: 'search-recent',
    async act(context) {
      await searchFor(context, 'biryani');
      await context.page.keyboard.press('Enter');
      await pressButton(context.page, 'Clear search');
    },
  },
  {
    ...discover,
    name: 'business',
    isMain: true,
    act: (context) => openBusiness(context, DEMO_BUSINESS_NAMES.oliveGrill),
  },
  { ...oliveGrill, name: 'business-whole', isMain: true, height: 1560 },
  {
    ...discover,
    name: 'business-long-name',
    isMain: true,
    act: (context) => openBusiness(context, DEMO_BUSINESS_NAMES.longName),
  },
  {
    ...discover,
    name: 'business-arabic-name',
    act: (context) => openBusiness(context, DEMO_BUSINESS_NAMES.arabicName),
  },
  { ...oliveGrill, name: 'business-loading', prepare: (context) => stallRequests(context, /businesses\/[0-9a-f]{8}/) },
  {
    ...oliveGrill,
    name: 'business-error',
    account: 'guest',
    prepare: (context) => failRequests(context, /businesses\/[0-9a-f]{8}/),
  },
];
