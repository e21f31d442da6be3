import { inspect } from 'node:util';
import type { z } from 'zod';
import { BadRequestError } from './http-errors.ts';

const MAX_QUOTED_VALUE_LENGTH = 80;

function quoteValue(value: unknown): string {
  // `JSON.stringify` overflows the stack on deeply nested input; `inspect` stops at a fixed depth.
  const text = typeof value === 'string' ? JSON.stringify(value) : inspect(value, { breakLength: Infinity });
  return text.slice(0, MAX_QUOTED_VALUE_LENGTH);
}

function describeIssue(issue: z.core.$ZodIssue): string {
  return `${issue.path.join('.') || 'input'}=${quoteValue(issue.input)}: ${issue.message}`;
}

/** PostgreSQL text can hold neither a NUL character nor an unpaired surrogate. */
function assertStorableText(value: unknown, name: string): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new BadRequestError('invalid_request', `${name} contains a NUL character or an unpaired surrogate`);
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) assertStorableText(child, key);
  }
}

/** Parses a request's body, query or path parameters, and throws a 400 that names the invalid one. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    throw new BadRequestError('invalid_request', result.error.issues.slice(0, 3).map(describeIssue).join('; '));
  }
  assertStorableText(result.data, 'input');
  return result.data;
}
