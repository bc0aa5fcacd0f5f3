// Column numbers are those of ARINC 424-18: 1-based, with both ends included.

export function readText(record: string, firstColumn: number, lastColumn = firstColumn): string {
  return record.slice(firstColumn - 1, lastColumn).trim();
}

/** Undefined for a blank or non-numeric field. `divisor` applies the implied decimal point. */
export function readNumber(
  record: string,
  firstColumn: number,
  lastColumn: number,
  divisor = 1,
): number | undefined {
  const text = readText(record, firstColumn, lastColumn);
  return /^-?\d+$/.test(text) ? Number(text) / divisor : undefined;
}

function parseCoordinate(text: string): number {
  const degrees = Number(text.slice(1, -6));
  const minutes = Number(text.slice(-6, -4));
  const seconds = Number(text.slice(-4)) / 100;
  const sign = /^[SW]/.test(text) ? -1 : 1;
  return Number((sign * (degrees + minutes / 60 + seconds / 3600)).toFixed(5));
}

/** Reads a latitude and longitude such as `N38124748W122165047`. */
export function readPosition(
  record: string,
  firstColumn: number,
): { lat: number; lon: number } | undefined {
  const text = readText(record, firstColumn, firstColumn + 18);
  if (!/^[NS]\d{8}[EW]\d{9}$/.test(text)) return undefined;
  return { lat: parseCoordinate(text.slice(0, 9)), lon: parseCoordinate(text.slice(9)) };
}

/** Reads a variation such as `W0132`, east positive. */
export function readVariation(record: string, firstColumn: number): number {
  const sign = readText(record, firstColumn) === 'W' ? -1 : 1;
  return sign * (readNumber(record, firstColumn + 1, firstColumn + 4, 10) ?? 0);
}

/** The section and subsection codes, such as `PF` for an approach or `D` for a VHF navaid. */
export function readRecordType(record: string): string {
  const enrouteType = readText(record, 5, 6);
  return /^[PH]$/.test(enrouteType) ? enrouteType + readText(record, 13) : enrouteType;
}

export function readAirportIdent(record: string): string {
  return readText(record, 7, 10);
}
