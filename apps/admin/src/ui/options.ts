/** The choices of a control, by value, in display order. A table of status styles has this shape too. */
export type Options<Value extends string> = Record<Value, string | { label: string }>;

/** With `emptyLabel`, the first option has that label and the value `''`. */
export function toSelectData(options: Options<string>, emptyLabel?: string): { value: string; label: string }[] {
  return Object.entries(emptyLabel ? { '': emptyLabel, ...options } : options).map(([value, option]) => ({
    value,
    label: typeof option === 'string' ? option : option.label,
  }));
}

/** Narrows the string that a DOM control reports to one of the values of `options`. */
export function findOptionValue<Value extends string>(options: Options<Value>, selected: string): Value | undefined {
  return Object.keys(options).find((value): value is Value => value === selected);
}
