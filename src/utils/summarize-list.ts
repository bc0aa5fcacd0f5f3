const MAX_LISTED_COUNT = 3;

/** Five names become "Ana, Bo, Cy and 2 more". */
export function summarizeList(items: readonly string[], separator = ', '): string {
  const hiddenCount = items.length - MAX_LISTED_COUNT;
  const text = items.slice(0, MAX_LISTED_COUNT).join(separator);
  return hiddenCount > 0 ? `${text} and ${hiddenCount} more` : text;
}
