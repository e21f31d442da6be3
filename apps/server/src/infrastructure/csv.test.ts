import { expect, test } from 'vitest';
import { formatCsvRows } from './csv.ts';

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', '=1\n+1'])('the formula %j becomes text', (cell) => {
  expect(formatCsvRows([[cell]])).toBe(`"'${cell}"\r\n`);
});

test('a negative amount stays a number', () => {
  expect(formatCsvRows([['-12.40', '-500']])).toBe('-12.40,-500\r\n');
});

test('a cell with a comma or a quote is quoted', () => {
  expect(formatCsvRows([['Ali, "the" Grill', null]])).toBe('"Ali, ""the"" Grill",\r\n');
});
