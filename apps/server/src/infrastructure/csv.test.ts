import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { formatCsvRows, sendCsv } from './csv.ts';

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', '=1\n+1'])('the formula %j becomes text', (cell) => {
  expect(formatCsvRows([[cell]])).toBe(`"'${cell}"\r\n`);
});

test('a negative amount stays a number', () => {
  expect(formatCsvRows([['-12.40', '-500']])).toBe('-12.40,-500\r\n');
});

test('a cell with a comma or a quote is quoted', () => {
  expect(formatCsvRows([['Ali, "the" Grill', null]])).toBe('"Ali, ""the"" Grill",\r\n');
});

/** Starts a download of 100 batches of 1 MB, which its client does not read. */
function startUnreadDownload() {
  const response = Object.assign(new PassThrough(), { attachment: () => response });
  const progress = { batchCount: 0 };
  function* generateBatches() {
    while (progress.batchCount < 100) {
      progress.batchCount += 1;
      yield [['x'.repeat(1_000_000)]];
    }
  }
  return { response, progress, completion: sendCsv(response, 'rows.csv', generateBatches()) };
}

test('sendCsv reads no further batch while the client is not reading', async () => {
  const { progress } = startUnreadDownload();

  await setImmediate();

  expect(progress.batchCount).toBe(1);
});

test('sendCsv resolves when the client disconnects', async () => {
  const { response, completion } = startUnreadDownload();
  await setImmediate();

  response.destroy();

  await expect(completion).resolves.toBeUndefined();
});
