/** Returns a copy of `object` with `key` set, or without it if `value` is null. */
export function replaceEntry(object, key, value) {
  const { [key]: previousValue, ...otherEntries } = object;
  return value === null ? otherEntries : { ...object, [key]: value };
}
