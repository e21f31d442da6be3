const MAX_QUOTED_LENGTH = 60;

export function quoteValue(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text);
}

/** A value that cannot be used. It rejects the row when the field is required, and is left out otherwise. */
export class InvalidValueError extends Error {}
