interface SearchableAircraft {
  id: string;
  name: string;
  variant: string;
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Ignores case and punctuation, so "pa28" finds the PA-28; "C172" is the usual short form. */
export function searchAircraft<Item extends SearchableAircraft>(
  aircraft: readonly Item[],
  query: string,
): Item[] {
  const terms = query
    .replace(/\bc-?(?=\d)/i, 'cessna ')
    .split(/\s+/)
    .map(normalizeText);
  return aircraft.filter(({ id, name, variant }) => {
    const searchText = [id, name, variant].map(normalizeText).join(' ');
    return terms.every((term) => searchText.includes(term));
  });
}
