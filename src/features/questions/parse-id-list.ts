/** A list of IDs in route parameters is an array, or a comma-separated string from a deep link. */
export function parseIdList(ids: readonly string[] | string): readonly string[] {
  return typeof ids === 'string' ? ids.split(',') : ids;
}
