import { createApiRouters } from '@halal/server/routes';
import { expect, test } from 'vitest';
import { buildApplicationBody, createApplication } from './factories/applications.ts';
import { getRelativeDate } from './factories/businesses.ts';
import { createMerchant } from './factories/payments.ts';
import { setUpTestServer } from './harness/vitest-server.ts';
import { ADMIN_ROUTES, MEMBER_ROUTES, PRIVATE_ROUTES, PUBLIC_ROUTES, SIGNED_ROUTES } from './route-access-table.ts';
import { createOwnerWithResources, fillPath, NAME_CHANGE, selectPathParameters } from './route-resources.ts';

const server = await setUpTestServer();

const GUEST = { token: null };

/** Returns a valid body, so that a refusal is due to access and not to validation. */
async function buildBody(route, user) {
  const date = getRelativeDate(server, 1);
  const deal = {
    title: 'Tea',
    description: 'Free.',
    startsOn: date,
    endsOn: date,
    code: null,
    photo: null,
    isPublished: false,
  };
  if (route === 'PUT /applications/:id') return buildApplicationBody(user);
  return {
    'PUT /owner/businesses/:id/accepts-payments': { acceptsPayments: false },
    'POST /owner/businesses/:id/deals': deal,
    'PUT /owner/businesses/:id/deals/:dealId': deal,
    'PATCH /owner/businesses/:id/listing': { phone: '+44 20 7946 0000' },
    'POST /owner/businesses/:id/listing/changes': NAME_CHANGE,
    'POST /owner/businesses/:id/merchant-codes': { fixedAmountMinor: 700 },
  }[route];
}

function callRoute(route, { token }, { ids = {}, body } = {}) {
  const [method, pathPattern] = route.split(' ');
  const requestPath = fillPath(pathPattern, selectPathParameters(pathPattern, ids));
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  return fetch(server.apiUrl + requestPath, { method, headers, body: JSON.stringify(body) });
}

async function getStatus(route, user, options) {
  return (await callRoute(route, user, options)).status;
}

test('the table lists every route of the API exactly once', () => {
  const registeredRoutes = createApiRouters(server.context)
    .flatMap((router) => router.stack)
    .flatMap(({ route }) => Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`));
  const listedRoutes = [...PUBLIC_ROUTES, ...SIGNED_ROUTES, ...MEMBER_ROUTES, ...PRIVATE_ROUTES, ...ADMIN_ROUTES];

  expect(listedRoutes.toSorted()).toEqual(registeredRoutes.toSorted());
});

test('owner and admin paths are not listed under weaker access', () => {
  expect([...PUBLIC_ROUTES, ...MEMBER_ROUTES].filter((route) => /\/admin\/|\/owner\/.*:id/.test(route))).toEqual([]);
});

test.each(PUBLIC_ROUTES)('%s does not ask a guest to sign in', async (route) => {
  expect(await getStatus(route, GUEST)).toBeOneOf([200, 400, 404]);
});

test.each(SIGNED_ROUTES)('%s refuses an unsigned request', async (route) => {
  expect(await getStatus(route, await server.createAdmin(), { body: {} })).toBe(401);
});

test.each(MEMBER_ROUTES)('%s refuses a guest', async (route) => {
  expect(await getStatus(route, GUEST)).toBe(401);
});

test("no member route shows another user's resources", async () => {
  const { owner, ids } = await createOwnerWithResources(server);
  const { owner: otherOwner } = await createMerchant(server);
  const privateValues = [owner.id, owner.email, ...Object.values(ids)];

  for (const route of MEMBER_ROUTES.filter((candidate) => candidate.startsWith('GET'))) {
    const responseText = await (await callRoute(route, otherOwner)).text();
    const exposedValues = privateValues.filter((value) => responseText.includes(value));
    expect({ route, exposedValues }).toEqual({ route, exposedValues: [] });
  }
});

test.each(PRIVATE_ROUTES)("%s serves only the resource's owner", async (route) => {
  const { owner, ids } = await createOwnerWithResources(server);
  // The other application routes need a rejected application, and this one needs an open one.
  if (route === 'POST /applications/:id/withdraw') ids.applications = (await createApplication(owner)).id;
  const options = { ids, body: await buildBody(route, owner) };

  expect({
    guest: await getStatus(route, GUEST, options),
    member: await getStatus(route, await server.createMember(), options),
    otherOwner: await getStatus(route, (await createMerchant(server)).owner, options),
    adminInApp: await getStatus(route, await server.createMember({ is_admin: true }), options),
    owner: await getStatus(route, owner, options),
  }).toEqual({ guest: 401, member: 404, otherOwner: 404, adminInApp: 404, owner: expect.toBeOneOf([200, 201, 204]) });
});

test.each(PRIVATE_ROUTES.filter((route) => /businesses\/:id\/.*:/.test(route)))(
  "%s does not serve one business's resource through another business",
  async (route) => {
    const { ids } = await createOwnerWithResources(server);
    const { owner: otherOwner, business: otherBusiness } = await createMerchant(server);
    const options = { ids: { ...ids, businesses: otherBusiness.id }, body: await buildBody(route, otherOwner) };

    expect(await getStatus(route, otherOwner, options)).toBe(404);
  },
);

test.each(ADMIN_ROUTES)('%s serves only an administrator in the console', async (route) => {
  expect({
    guest: await getStatus(route, GUEST),
    member: await getStatus(route, await server.createMember()),
    owner: await getStatus(route, (await createMerchant(server)).owner),
    adminInApp: await getStatus(route, await server.createMember({ is_admin: true })),
    // Without a body or existing ids, passing the access check may still end in a 400 or 404.
    admin: await getStatus(route, await server.createAdmin()),
  }).toEqual({ guest: 401, member: 403, owner: 403, adminInApp: 403, admin: expect.toBeOneOf([200, 204, 400, 404]) });
});
