import { HALAL_CLAIM, PAYOUT_DETAILS } from '../factories/applications.ts';
import { getRelativeDate, LONDON } from '../factories/businesses.ts';
import { buildAcceptance } from '../factories/recommendations.ts';
import { NAME_CHANGE, selectPathParameters } from '../route-resources.ts';
import { CSV_TEXT } from './fixtures.ts';

const ANY_ID = '00000000-0000-4000-8000-000000000000';
const CERTIFICATE = { certifier: 'Sample Halal Board', certificateNumber: 'A1', certificateExpiresOn: '2099-01-01' };
const HALAL_DECISION = { halalStatus: 'certified', ...CERTIFICATE };
const INTERVALS = [{ opensAt: 600, closesAt: 1320 }];
const HOURS = {
  weekly: [INTERVALS, [], [], [], [], [], []],
  overrides: [{ startsOn: '2099-03-01', endsOn: '2099-03-30', label: 'Ramadan', intervals: INTERVALS }],
};
const CONTACT = { phone: '+44 20 7946 0000', website: 'https://example.com', hours: HOURS };
const FILTERS = { category: 'restaurant', cuisine: 'turkish', openNow: 'false', certified: 'false' };
const AREA = { ...LONDON, radiusKm: 10 };

/** `cursor` is the sort key that a cursor encodes. */
function buildListRequest(query = {}) {
  return { query, cursor: ['2099-01-01T00:00:00.000Z', ANY_ID] };
}

function buildDirectoryRequests() {
  return {
    'GET /businesses': { query: { bbox: [-1, 51, 1, 52], ...FILTERS } },
    'GET /businesses/nearby': { query: { ...AREA, ...FILTERS }, cursor: [0, ANY_ID] },
    'GET /businesses/search': [
      { query: { query: 'olive', ...LONDON }, cursor: ['good', 0, ANY_ID] },
      { query: { query: 'olvie grill' } },
    ],
    'GET /businesses/trending': { query: AREA },
    'GET /curated-lists/:id/businesses': { query: LONDON, cursor: [0, ANY_ID] },
    'GET /deals/limited-time': { query: AREA, cursor: ['2020-01-01', ANY_ID] },
    'GET /discover': { query: { ...AREA, ...FILTERS } },
    'GET /places/cities': { query: { query: 'lond' } },
    'POST /places/geocode': { body: { address: '12 Sample Road' } },
  };
}

function buildMemberRequests(server, fixtures) {
  const { owner, ownerIds, photo, signInCode: code } = fixtures;
  const now = server.clock.now().toISOString();
  const businessId = fixtures.adminIds.businessId;
  const headers = { 'idempotency-key': 'new-key' };
  const change = { id: ANY_ID, businessId, updatedAt: now, favorite: true, reacted: true, visitedAt: now };
  const recommendation = { name: 'Fig Cafe', category: 'cafe', halalClaim: 'declared', note: 'Good tea.', photo };
  return {
    'POST /auth/code': { body: { email: 'new@example.com' }, headers: { 'x-forwarded-for': '192.0.2.1' } },
    'POST /auth/verify': { body: { email: owner.email, code, displayName: 'Amina', sessionKind: 'app' } },
    'PATCH /me': { body: { displayName: 'Amina' }, headers: { 'content-encoding': 'identity' } },
    'POST /me/deletion': { body: { code } },
    'GET /me/contributions': { query: { timeZone: 'Europe/London' } },
    'POST /payments': { body: { qrCode: fixtures.otherMerchantCode, amountMinor: 1240 }, headers },
    'POST /donations': { body: { causeId: ownerIds.causes, amountMinor: 2000 }, headers },
    'POST /callbacks/payments': { body: { type: 'charge.updated', data: { ...fixtures.charge, status: 'refunded' } } },
    'POST /feedback': {
      body: { topic: 'businessInfo', message: 'It has closed.', report: { businessId, problem: 'closed' } },
      headers,
    },
    'POST /notifications/read': { body: { throughId: ownerIds.notifications } },
    'POST /recommendations': { body: { ...recommendation, address: '12 Sample Road', position: LONDON }, headers },
    'POST /saved-places/sync': { body: { deviceTime: now, deviceId: ANY_ID, changes: [change] } },
    'GET /saved-places/delta': { query: { sinceVersion: 0 } },
    'POST /uploads': { form: { purpose: 'evidence', fileName: 'deed.pdf', content: '%PDF-1.4\n%%EOF\n' } },
    'GET /uploads/photos/:name': { parameters: { name: fixtures.photoName } },
    'GET /applications': buildListRequest(),
    'GET /causes': buildListRequest(),
    'GET /notifications': buildListRequest(),
    'GET /recommendations': buildListRequest(),
    'GET /rewards/points': buildListRequest(),
    'GET /saved-places': buildListRequest(),
    'GET /transactions': buildListRequest({ type: 'payment' }),
  };
}

function buildOwnerRequests(server, { applicationBody, photo, evidence }) {
  const application = { ...applicationBody, details: { ...applicationBody.details, ...CONTACT, ...CERTIFICATE } };
  const dates = { startsOn: getRelativeDate(server, 0), endsOn: getRelativeDate(server, 1) };
  const deal = { title: 'Tea', description: 'Free.', ...dates, code: 'TEA', photo, isPublished: true };
  return {
    'POST /applications': { body: application },
    'PUT /applications/:id': { body: applicationBody },
    'PUT /owner/businesses/:id/accepts-payments': { body: { acceptsPayments: false } },
    'GET /owner/businesses/:id/deals': buildListRequest({ state: 'live' }),
    'POST /owner/businesses/:id/deals': { body: deal, headers: { 'idempotency-key': 'new-key' } },
    'PUT /owner/businesses/:id/deals/:dealId': { body: deal },
    'PATCH /owner/businesses/:id/listing': { body: { ...CONTACT, photos: [photo] } },
    'POST /owner/businesses/:id/listing/changes': [
      { body: NAME_CHANGE },
      { body: { kind: 'location', values: { address: '1 Sample Road', ...LONDON } } },
      { body: { kind: 'halal', values: { ...HALAL_CLAIM, ...CERTIFICATE }, evidence: [evidence] } },
      { body: { kind: 'payout', values: PAYOUT_DETAILS } },
    ],
    'POST /owner/businesses/:id/merchant-codes': { body: { fixedAmountMinor: 700, label: 'Lunch' } },
    'GET /owner/businesses/:id/payments': buildListRequest({ confirmationCode: 'AB12' }),
    'GET /owner/businesses/:id/settlements': buildListRequest(),
    'GET /owner/settlements/:id/lines': buildListRequest(),
  };
}

function buildAdminRequests({ admin, adminIds, adminPhoto, applicationBody, payoutChangeId }) {
  const { businessId } = adminIds;
  const business = {
    ...applicationBody.details,
    ...CONTACT,
    ...HALAL_DECISION,
    checkedOn: '2020-01-01',
    photos: [adminPhoto],
  };
  const cause = { title: 'Water', description: 'A well.', photo: adminPhoto, goalMinor: 100_000, isActive: true };
  const importOptions = { source: 'Survey', category: 'cafe', halalStatus: 'certified', certifier: 'Board' };
  return {
    'GET /admin/api/applications': buildListRequest({ status: 'open' }),
    'POST /admin/api/applications/:id/approve': { body: HALAL_DECISION },
    'POST /admin/api/applications/:id/reject': { body: { note: 'Unreadable.' } },
    'GET /admin/api/audit-entries': buildListRequest({ action: 'application.reject', search: admin.email }),
    'GET /admin/api/businesses': [
      buildListRequest({ search: 'olive', status: 'approved' }),
      { query: { view: 'expired' }, cursor: ['2020-01-01', ANY_ID] },
    ],
    'POST /admin/api/businesses': { body: business },
    'PATCH /admin/api/businesses/:id': { body: business },
    'GET /admin/api/businesses/:id/deals': buildListRequest(),
    'POST /admin/api/businesses/:id/suspend': { body: { reason: 'Closed.' } },
    'GET /admin/api/causes': buildListRequest({ status: 'active' }),
    'POST /admin/api/causes': { body: cause },
    'PATCH /admin/api/causes/:id': { body: cause },
    'POST /admin/api/curated-lists': { body: { title: 'Late night' } },
    'PATCH /admin/api/curated-lists/:id': { body: { title: 'Late night' } },
    'PUT /admin/api/curated-lists/:id/order': { body: { businessIds: [businessId] } },
    'PUT /admin/api/curated-lists/order': { body: { listIds: [adminIds['curated-lists']] } },
    'PUT /admin/api/fee-rate': { body: { basisPoints: 300 } },
    'GET /admin/api/fee-rate/history': { cursor: 100 },
    'GET /admin/api/feedback': buildListRequest({ topic: 'idea', status: 'open', businessId }),
    'GET /admin/api/imports': buildListRequest(),
    'POST /admin/api/imports': { form: { ...importOptions, fileName: 'listings.csv', content: CSV_TEXT } },
    'GET /admin/api/imports/:id/results': { query: { outcome: 'created' }, cursor: 1 },
    'GET /admin/api/listing-changes': buildListRequest({ status: 'open' }),
    'POST /admin/api/listing-changes/:id/approve': { body: { halal: HALAL_DECISION } },
    'GET /admin/api/listing-changes/:id/payout-details': { parameters: { id: payoutChangeId } },
    'POST /admin/api/listing-changes/:id/reject': { body: { note: 'Unreadable.' } },
    'GET /admin/api/overview/activity': { query: { dayCount: 30 } },
    'GET /admin/api/recommendations': buildListRequest({ status: 'pending' }),
    'POST /admin/api/recommendations/:id/accept': { body: buildAcceptance(HALAL_DECISION) },
    'POST /admin/api/recommendations/:id/mark-duplicate': { body: { businessId } },
    'POST /admin/api/recommendations/:id/reject': { body: { note: 'Closed.' } },
    'GET /admin/api/settlements': buildListRequest({ status: 'open', businessId }),
    'GET /admin/api/settlements/:id/lines': buildListRequest(),
    'POST /admin/api/settlements/:id/mark-failed': { body: { reason: 'Account closed.' } },
    'POST /admin/api/settlements/:id/mark-paid': { body: { bankReference: 'REF1' } },
    'GET /admin/api/transactions': buildListRequest({
      search: adminIds.transactions,
      type: 'payment',
      status: 'stale',
    }),
  };
}

/** Returns the requests that `route` accepts. A route that no table above lists takes only its path parameters. */
export function buildValidRequests(server, fixtures, route) {
  const inputsByRoute = {
    ...buildDirectoryRequests(),
    ...buildMemberRequests(server, fixtures),
    ...buildOwnerRequests(server, fixtures),
    ...buildAdminRequests(fixtures),
  };
  const isAdminRoute = route.includes('/admin/');
  const { token } = isAdminRoute ? fixtures.admin : fixtures.owner;
  return [inputsByRoute[route] ?? {}].flat().map((inputs) => ({
    parameters: selectPathParameters(route, isAdminRoute ? fixtures.adminIds : fixtures.ownerIds),
    ...inputs,
    headers: {
      authorization: `Bearer ${token}`,
      ...(inputs.body && { 'content-type': 'application/json' }),
      ...inputs.headers,
    },
  }));
}
