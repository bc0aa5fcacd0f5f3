/** Sectional tiles are Web Mercator XYZ tiles of this size in pixels. */
export const TILE_SIZE = 512;
/** The FAA revises each sectional at this interval. */
export const EDITION_DAY_COUNT = 56;

/** Web Mercator, with the world from 0 to 1 on both axes and y growing southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ChartShape {
  kind: 'land' | 'lake';
  bounds: WorldBounds;
  /** A GeoJSON polygon in world coordinates. */
  rings: number[][][];
}

export interface SectionalSheet {
  name: string;
  /** YYYY-MM-DD. */
  editionDate: string;
  bounds: WorldBounds;
}

export interface ChartData {
  shapes: ChartShape[];
  /** Empty without FAA data. */
  sheets: SectionalSheet[];
}

export function getTileFileName(zoom: number, column: number, row: number): string {
  return `sectional/${zoom}-${column}-${row}.webp`;
}
