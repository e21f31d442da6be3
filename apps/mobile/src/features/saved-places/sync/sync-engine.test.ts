import { randomUUID } from 'node:crypto';
import { getCurrentUser } from '@halal/contracts/auth';
import { ApiError } from '@halal/contracts/client';
import { listSavedPlaces } from '@halal/contracts/saved-places';
import { VISIT_POINTS } from '@halal/domain/points';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import { toBusinessSummary } from '@halal/server/features/businesses/rows';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { createNumberedBusinesses } from '../../../../../../test/factories/saved-places.ts';
import { setUpTestServer } from '../../../../../../test/harness/vitest-server.ts';
import { SyncEngine } from './sync-engine.ts';

const BUSINESS_COUNT = 2;
const MAX_DAY_INDEX = 5;
const PROPERTY_TIMEOUT_MS = 3 * MINUTE_MS;
const server = await setUpTestServer();

async function createSummaries(businessCount) {
  return (await createNumberedBusinesses(server, businessCount)).map((row) => toBusinessSummary(row, row.created_at));
}

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

/** The phone's real engine, with its own storage, a wrong clock and an unreliable network. */
function createDevice(member, clockSkewMs) {
  const device = { network: {}, deliveredRequests: [] };

  async function request(responseSchema, apiRequest) {
    const { failure, latencyMs = 0, onRequest } = device.network;
    const error = new ApiError(0, 'network_error', `Simulated ${failure}`);
    if (failure === 'requestLost') throw error;
    onRequest?.(apiRequest);
    server.clock.advanceTime(latencyMs);
    const response = await member.client.request(responseSchema, apiRequest);
    if (apiRequest.method === 'POST') device.deliveredRequests.push(apiRequest);
    if (failure === 'responseLost' || (failure === 'downloadLost' && apiRequest.method === 'GET')) throw error;
    return response;
  }

  const dependencies = {
    client: { request },
    clock: { now: () => new Date(server.clock.now().getTime() + clockSkewMs) },
    createUuid: randomUUID,
    queueStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    onBatchSynced() {},
  };
  device.clock = dependencies.clock;
  device.restart = () => (device.engine = new SyncEngine(dependencies));
  device.restart();
  return device;
}

/** Runs `steps` on `devices`, and returns for each business what a single, always connected device would hold. */
async function runSteps(member, devices, businesses, steps) {
  const expectedPlaces = businesses.map(() => ({ favorite: false, reacted: false, visitDays: new Set() }));
  let dayIndex = 0;

  function applyEdit(device, { businessIndex, field, value }) {
    const expectedPlace = expectedPlaces[businessIndex];
    if (field === 'visitedAt') expectedPlace.visitDays.add(dayIndex);
    else expectedPlace[field] = value;
    const edit = { [field]: field === 'visitedAt' ? device.clock.now().toISOString() : value };
    device.engine.enqueueEdit(businesses[businessIndex], edit);
  }

  async function runSync(device, { failure, latencyMs, concurrentEdit }) {
    const remainingEdits = concurrentEdit ? [concurrentEdit] : [];
    const onRequest = () => remainingEdits.splice(0).forEach((edit) => applyEdit(device, edit));
    device.network = { failure, latencyMs, onRequest };
    await device.engine.sync();
    device.network = {};
  }

  for (const step of steps) {
    // Longer than any latency: edits on two devices that are closer than that have no defined order.
    server.clock.advanceTime(MINUTE_MS);
    const device = devices[step.deviceIndex];
    if (step.type === 'edit') applyEdit(device, step.edit);
    if (step.type === 'sync') await runSync(device, step);
    if (step.type === 'restart') device.restart();
    if (step.type === 'duplicateRequests') {
      for (const request of device.deliveredRequests) await member.client.send(request);
    }
    if (step.type === 'nextDay' && dayIndex < MAX_DAY_INDEX) {
      dayIndex += 1;
      server.clock.advanceTime(DAY_MS + HOUR_MS);
    }
  }
  return expectedPlaces.map(({ visitDays, ...flags }) => ({ ...flags, visitCount: visitDays.size }));
}

function describePlaces(businesses, places) {
  return businesses.map(({ id }) => {
    const { favorite = false, reacted = false, visitCount = 0 } = places.find((place) => place.businessId === id) ?? {};
    return { favorite, reacted, visitCount };
  });
}

const editArbitrary = fc.record({
  businessIndex: fc.nat(BUSINESS_COUNT - 1),
  field: fc.constantFrom('favorite', 'reacted', 'visitedAt'),
  value: fc.boolean(),
});

function createStepArbitrary(type, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex: fc.nat(1), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary('edit', 8, { edit: editArbitrary }),
  createStepArbitrary('sync', 5, {
    failure: fc.constantFrom(null, 'requestLost', 'responseLost', 'downloadLost'),
    latencyMs: fc.nat(10 * SECOND_MS),
    concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
  }),
  createStepArbitrary('restart', 2),
  createStepArbitrary('duplicateRequests', 1),
  createStepArbitrary('nextDay', 1),
);
const clockSkewArbitrary = fc.constantFrom(0, -3 * HOUR_MS, 5 * MINUTE_MS, 72 * 365 * DAY_MS);

test(
  'two devices converge and lose no change under any interleaving of edits, retries and restarts',
  async () => {
    const businesses = await createSummaries(BUSINESS_COUNT);

    await fc.assert(
      fc.asyncProperty(
        fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
        fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
        async (clockSkews, steps) => {
          server.clock.setTime('2027-01-11T01:00:00Z');
          const member = await server.createMember();
          const devices = clockSkews.map((clockSkewMs) => createDevice(member, clockSkewMs));

          const expectedPlaces = await runSteps(member, devices, businesses, steps);
          for (const device of [...devices, ...devices]) await device.engine.sync();

          const serverPlaces = (await listSavedPlaces(member.client)).items;
          expect(describePlaces(businesses, serverPlaces)).toEqual(expectedPlaces);
          for (const { engine } of devices) {
            expect(engine.queueStore.getState()).toMatchObject({ queue: [], droppedChanges: [] });
            expect(new Set(engine.placesStore.getState().placesById.values())).toEqual(new Set(serverPlaces));
          }
          const visitCount = expectedPlaces.reduce((total, place) => total + place.visitCount, 0);
          expect((await getCurrentUser(member.client)).pointsBalance).toBe(visitCount * VISIT_POINTS);
        },
      ),
      { seed: 20_270_110, numRuns: 60 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);

describe('a device with 250 unsent favorites', () => {
  let device;

  beforeEach(async () => {
    device = createDevice(await server.createMember(), 0);
    for (const business of await createSummaries(250)) device.engine.enqueueEdit(business, { favorite: true });
  });

  test('sends them in batches of 100', async () => {
    await device.engine.sync();

    expect(device.deliveredRequests.map(({ body }) => body.changes.length)).toEqual([100, 100, 50]);
  });

  test('holds all of them after a sync and a restart', async () => {
    await device.engine.sync();

    device.restart();

    expect(device.engine.placesStore.getState().placesById.size).toBe(250);
  });
});

test('a renamed business reaches the device with the first sync after 12 hours', async () => {
  const [business] = await createSummaries(1);
  const { engine } = createDevice(await server.createMember(), 0);
  engine.enqueueEdit(business, { favorite: true });
  await engine.sync();
  await server.database('businesses').update({ name: 'New Name' });
  server.clock.advanceTime(12 * HOUR_MS);

  await engine.sync();

  expect(engine.placesStore.getState().placesById.get(business.id).business.name).toBe('New Name');
});
