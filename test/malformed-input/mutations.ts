import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { expect } from 'vitest';

/** `FUZZ_SEED=7 FUZZ_FACTOR=10` runs ten times as many other cases. */
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_FACTOR = Number(process.env.FUZZ_FACTOR ?? 1);

const NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 1e-90, 1e-200, 5e-324, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308];
const DATES = ['0000-01-01', '0001-01-01', '1970-01-01', '2023-02-29', '9999-12-31'];
const TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00Z',
  '2026-01-01T00:00:00+23:59',
  `2026-01-01T00:00:00.${'1'.repeat(200)}Z`,
  '9999-12-31T23:59:59-23:59',
];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\uD800',
  '%',
  '\\',
  "'",
  '?',
  ':name',
  'a & (b | !c):*',
  '{"a,b}',
  'a\r\nb',
  '__proto__',
  'constructor',
  '\u0301\u200B',
  '😀'.repeat(20),
  // Normalization makes each of these characters 18.
  '\uFDFA'.repeat(40),
  'x'.repeat(5000),
];

/** Stands for arrays nested too deeply for `JSON.stringify`, and is replaced in the JSON text. */
const DEEP_ARRAY_MARKER = 'DEEP_ARRAY';
const DEEP_ARRAY_JSON = '['.repeat(20_000) + ']'.repeat(20_000);

const textArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const otherTypeArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, DEEP_ARRAY_MARKER),
  fc.jsonValue({ maxDepth: 2 }),
  textArbitrary,
);

/** Values of the same type pass more of the validation, and so reach the services and the database. */
function createSameTypeArbitrary(value, knownIds) {
  if (typeof value === 'number') return fc.constantFrom(...NUMBERS);
  if (Array.isArray(value)) return fc.constantFrom([], [...value, ...value], Array(200).fill(value[0]));
  if (typeof value !== 'string') return otherTypeArbitrary;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return fc.constantFrom(...TIMESTAMPS);
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return fc.constantFrom(...DATES);
  if (/^[\da-f-]{36}$/.test(value)) return fc.oneof(fc.constant(value.toUpperCase()), fc.constantFrom(...knownIds));
  return fc.oneof(
    textArbitrary,
    textArbitrary.map((text) => value + text),
  );
}

/** Returns `{ keys, value }` for everything nested in `parent`. */
function listFields(parent, parentKeys = []) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    return [{ keys, value }, ...listFields(value, keys)];
  });
}

function replaceField(parent, [key, ...childKeys], value) {
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = childKeys.length === 0 ? value : replaceField(parent[key], childKeys, value);
  return copy;
}

/**
 * Runs `check` on copies of `validInput` that have one field replaced, `runsPerField` times for each field.
 * `containerKeys` are top-level keys that only group fields, and are not replaced as a whole.
 */
export async function checkMutations(validInput, { runsPerField, knownIds = [], containerKeys = [] }, check) {
  const fields = listFields(validInput).filter(({ keys }) => !containerKeys.includes(keys.join('.')));
  const mutationArbitraries = fields.map(({ keys, value }) =>
    fc.record({
      keys: fc.constant(keys),
      value: fc.oneof(
        { weight: 3, arbitrary: createSameTypeArbitrary(value, knownIds) },
        { weight: 1, arbitrary: otherTypeArbitrary },
      ),
    }),
  );
  // With one seed, routes of the same shape would all get the same cases.
  const seed = crc32(expect.getState().currentTestName, SEED);
  await fc.assert(
    fc.asyncProperty(fc.oneof(...mutationArbitraries), ({ keys, value }) =>
      check(replaceField(validInput, keys, value)),
    ),
    { seed, numRuns: fields.length * runsPerField * RUN_FACTOR, unbiased: true, endOnFailure: true },
  );
}

export function toJson(value) {
  return JSON.stringify(value)?.replace(`"${DEEP_ARRAY_MARKER}"`, DEEP_ARRAY_JSON);
}

/** Returns `value` as a query string, header or CSV cell would carry it. Arrays become comma-separated. */
export function toText(value) {
  if (Array.isArray(value)) return value.map(toText).join(',');
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}
