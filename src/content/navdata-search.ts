import type { Fix, FixKind, WaypointIndex } from './navdata-schema';

export function createWaypointIndex(waypoints: Fix[]): WaypointIndex {
  const lines = waypoints.map(({ ident, kind, lat, lon, frequency, name }) =>
    [ident, kind, lat, lon, frequency, name?.replaceAll(',', '')].join(',').replace(/,+$/, ''),
  );
  return { text: `\n${lines.join('\n')}\n` };
}

function parseLine(line: string): Fix {
  const [ident = '', kind, lat, lon, frequency, name] = line.split(',');
  return {
    ident,
    kind: kind as FixKind,
    lat: Number(lat),
    lon: Number(lon),
    ...(frequency && { frequency: Number(frequency), name }),
  };
}

/** Scanning one string keeps a keystroke fast on Hermes. */
function findLines({ text }: WaypointIndex, pattern: string, limit: number): string[] {
  const lines: string[] = [];
  let offset = text.indexOf(pattern);
  while (offset >= 0 && lines.length < limit) {
    const endOffset = text.indexOf('\n', offset + 1);
    lines.push(text.slice(text.lastIndexOf('\n', offset) + 1, endOffset));
    offset = text.indexOf(pattern, endOffset);
  }
  return lines;
}

/** Exact identifiers first (an NDB's can repeat), then identifier prefixes, then navaid names. */
export function searchWaypoints(index: WaypointIndex, query: string, limit = 10): Fix[] {
  const normalizedQuery = query.trim().toUpperCase();
  if (!/^[A-Z][A-Z0-9 ]*$/.test(normalizedQuery)) return [];
  const patterns = [`\n${normalizedQuery},`, `\n${normalizedQuery}`, `,${normalizedQuery}`];
  const lines = new Set(patterns.flatMap((pattern) => findLines(index, pattern, limit)));
  return [...lines].slice(0, limit).map(parseLine);
}
