import { localDateSchema } from '@halal/contracts/common';
import type { LocalDate } from '@halal/domain/time';
// The package's index loads all of its modules, which takes about 200 MB.
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { InvalidValueError, quoteValue } from './invalid-value-error.ts';

/** Both orders of day and month are listed where both are in use, so that an ambiguous date has two readings. */
const DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'd.M.yyyy',
  'd/M/yyyy',
  'M/d/yyyy',
  'd-M-yyyy',
  'M-d-yyyy',
  'd MMMM yyyy',
  'd-MMMM-yyyy',
  'MMMM d, yyyy',
  'MMMM d yyyy',
];
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;

export function parseDate(text: string): LocalDate {
  const dateText = text.normalize('NFKC').replace(TIME_SUFFIX_PATTERN, '');
  // Trying every format takes longer than the rest of a row's parsing.
  if (localDateSchema.safeParse(dateText).success) return dateText;

  const dates = DATE_FORMATS.map((dateFormat) => parse(dateText, dateFormat, 0))
    .filter(isValid)
    .map((date) => format(date, 'yyyy-MM-dd'))
    // This also drops the readings of a two-digit year.
    .filter((date) => localDateSchema.safeParse(date).success);

  const [date, otherDate] = new Set(dates);
  if (!date) throw new InvalidValueError(`${quoteValue(text)} is not a date with a four-digit year; use YYYY-MM-DD`);
  if (otherDate)
    throw new InvalidValueError(`${quoteValue(text)} is ambiguous (${date} or ${otherDate}); use YYYY-MM-DD`);
  return date;
}
