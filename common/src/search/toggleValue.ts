/** Returns `values` without `value` if it is there, and with it otherwise. */
export const toggleValue = <Value>(
  values: readonly Value[] | undefined,
  value: Value,
): Value[] =>
  values?.includes(value)
    ? values.filter((other) => other !== value)
    : [...(values ?? []), value];
