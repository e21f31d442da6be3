import { randomUUID } from 'node:crypto';
import { listNotifications } from '@halal/contracts/notifications';
import { getRewards, listPointsEntries } from '@halal/contracts/rewards';
import { SECOND_MS } from '@halal/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { recordBadgeEvent, withdrawBadgeEvent } from './badges.ts';
import { awardPoints, reversePoints } from './points.ts';

const server = await setUpTestServer();
let member;

beforeEach(async () => {
  member = await server.createMember();
});

function awardPayment(points, referenceId = randomUUID()) {
  const award = { userId: member.id, reason: 'payment', referenceId, points, description: 'Olive Grill' };
  return server.database.transaction((transaction) => awardPoints(server.context, transaction, award));
}

function reversePayment(points, referenceId = randomUUID()) {
  const reversal = { userId: member.id, referenceId, points, description: 'Olive Grill' };
  return server.database.transaction((transaction) => reversePoints(server.context, transaction, reversal));
}

function recordScoutEvent(referenceId = randomUUID()) {
  const event = { userId: member.id, badgeKey: 'scout', referenceId };
  return server.database.transaction((transaction) => recordBadgeEvent(server.context, transaction, event));
}

function withdrawScoutEvent(referenceId) {
  const event = { userId: member.id, badgeKey: 'scout', referenceId };
  return server.database.transaction((transaction) => withdrawBadgeEvent(transaction, event));
}

const getPointsBalance = async () => (await getRewards(member.client)).pointsBalance;
const getScoutBadge = async () => (await getRewards(member.client)).badges.find((badge) => badge.key === 'scout');
const listDeltas = async (options) => (await listPointsEntries(member.client, options)).items.map(({ delta }) => delta);

test('concurrent awards for one reference count once', async () => {
  const referenceId = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => awardPayment(12, referenceId)));

  expect(await getPointsBalance()).toBe(12);
});

test('an award of zero points writes no entry', async () => {
  await awardPayment(0);

  expect(await listDeltas()).toEqual([]);
});

test('a reversal is clamped so that the balance equals the sum of the ledger', async () => {
  await awardPayment(5);
  server.clock.advanceTime(SECOND_MS);

  await reversePayment(12);

  expect(await getPointsBalance()).toBe(0);
  expect(await listDeltas()).toEqual([-5, 5]);
});

test('a reversal clamped to zero is not applied again after new points', async () => {
  const referenceId = randomUUID();
  await reversePayment(12, referenceId);
  await awardPayment(20);

  await reversePayment(12, referenceId);

  expect(await getPointsBalance()).toBe(20);
});

test('the database refuses to change or delete a ledger entry', async () => {
  await awardPayment(5);

  await expect(server.database('points_entries').update({ delta: 500 })).rejects.toThrow('append-only');
  await expect(server.database('points_entries').delete()).rejects.toThrow('append-only');
});

test('deleting a user deletes their ledger', async () => {
  await awardPayment(5);

  await server.database('users').where({ id: member.id }).delete();

  expect(await server.database('points_entries')).toEqual([]);
});

test('the ledger pages newest first', async () => {
  for (let points = 1; points <= 22; points++) {
    server.clock.advanceTime(SECOND_MS);
    await awardPayment(points);
  }

  const { nextCursor } = await listPointsEntries(member.client);

  expect(await listDeltas({ cursor: nextCursor })).toEqual([2, 1]);
});

test("the ledger omits another user's entries", async () => {
  await awardPayment(5);
  const otherMember = await server.createMember();

  expect((await listPointsEntries(otherMember.client)).items).toEqual([]);
});

test('a new member has four badges without progress', async () => {
  expect((await getRewards(member.client)).badges).toEqual([
    { key: 'culinaryExplorer', progress: 0, target: 10, earnedAt: null },
    { key: 'weekendWarrior', progress: 0, target: 8, earnedAt: null },
    { key: 'communityGiver', progress: 0, target: 5, earnedAt: null },
    { key: 'scout', progress: 0, target: 3, earnedAt: null },
  ]);
});

test('concurrent events past the target create one badgeEarned notification', async () => {
  await Promise.all(Array.from({ length: 6 }, () => recordScoutEvent()));

  expect((await listNotifications(member.client)).items).toMatchObject([{ type: 'badgeEarned', subjectId: 'scout' }]);
});

test('a withdrawn event leaves the progress', async () => {
  const referenceId = randomUUID();
  await Promise.all([recordScoutEvent(referenceId), recordScoutEvent()]);

  await withdrawScoutEvent(referenceId);

  expect(await getScoutBadge()).toMatchObject({ progress: 1, earnedAt: null });
});

test('an earned badge stays after an event is withdrawn', async () => {
  const referenceId = randomUUID();
  await Promise.all([recordScoutEvent(referenceId), recordScoutEvent(), recordScoutEvent()]);

  await withdrawScoutEvent(referenceId);

  expect(await getScoutBadge()).toMatchObject({ progress: 3, earnedAt: expect.any(String) });
});
