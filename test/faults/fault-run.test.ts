import { expect, test } from 'vitest';
import { runFaults } from '../../bench/faults/fault-run.ts';

test('under kills, cut connections and a misbehaving backend, both ledgers agree', { timeout: 300_000 }, async () => {
  const options = { databaseUrl: process.env.DATABASE_URL, seed: 1, operationCount: 220, operationsPerFault: 40 };

  const report = await runFaults(options);

  expect(report.violations).toEqual([]);
  expect(report.ledgerTotalMinor).toBeGreaterThan(0);
  expect(Object.values(report.faultCounts)).not.toContain(0);
});
