import { computeBounds } from '@/content/chart-projection';
import { TILE_SIZE, type WorldBounds, type WorldPoint } from '@/content/chart-schema';

export interface Size {
  width: number;
  height: number;
}

/** Looks at the world point `x`, `y`, with the whole world `scale` points wide. */
export interface Camera extends WorldPoint {
  scale: number;
}

export const MIN_SCALE = 2 ** 10;
export const MAX_SCALE = 2 ** 20;
/** About the printed size of a sectional. */
const MAX_FITTED_SCALE = 2 ** 17.5;
/** Leaves room for the waypoint labels. */
const FIT_PADDING = { x: 44, y: 46 };
const TILE_ZOOMS = { min: 7, max: 10 };
/** Below this scale a sectional is illegible, and the vector chart shows instead. */
const MIN_SECTIONAL_SCALE = 2 ** 13.75;

export function fitCamera(points: readonly WorldPoint[], { width, height }: Size): Camera {
  const { left, top, right, bottom } = computeBounds(points);
  const scale = Math.min(
    MAX_FITTED_SCALE,
    (width - 2 * FIT_PADDING.x) / (right - left),
    (height - 2 * FIT_PADDING.y) / (bottom - top),
  );
  return { x: (left + right) / 2, y: (top + bottom) / 2, scale: Math.max(MIN_SCALE / 4, scale) };
}

export function projectToScreen(camera: Camera, size: Size, point: WorldPoint): WorldPoint {
  return {
    x: (point.x - camera.x) * camera.scale + size.width / 2,
    y: (point.y - camera.y) * camera.scale + size.height / 2,
  };
}

export function computeVisibleBounds(
  { x, y, scale }: Camera,
  { width, height }: Size,
): WorldBounds {
  return {
    left: x - width / 2 / scale,
    right: x + width / 2 / scale,
    top: y - height / 2 / scale,
    bottom: y + height / 2 / scale,
  };
}

/** The transform that makes a layer drawn for `drawn` look as `target` sees it. */
export function computeLayerTransform(
  drawn: Camera,
  target: Camera,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  return [
    { translateX: (drawn.x - target.x) * target.scale },
    { translateY: (drawn.y - target.y) * target.scale },
    { scale: target.scale / drawn.scale },
  ];
}

export function isSectionalScale({ scale }: Camera): boolean {
  return scale >= MIN_SECTIONAL_SCALE;
}

/** The tiles in view at the camera's zoom, after those of the zoom below, which fill any gaps. */
export function listVisibleTiles(
  camera: Camera,
  size: Size,
): { zoom: number; column: number; row: number }[] {
  if (!isSectionalScale(camera)) return [];
  const { left, top, right, bottom } = computeVisibleBounds(camera, size);
  const topZoom = Math.min(
    TILE_ZOOMS.max,
    Math.max(TILE_ZOOMS.min, Math.ceil(Math.log2(camera.scale / TILE_SIZE))),
  );
  const tiles = [];
  for (let zoom = Math.max(TILE_ZOOMS.min, topZoom - 1); zoom <= topZoom; zoom++) {
    const tileCount = 2 ** zoom;
    for (let column = Math.floor(left * tileCount); column < right * tileCount; column++) {
      for (let row = Math.floor(top * tileCount); row < bottom * tileCount; row++)
        tiles.push({ zoom, column, row });
    }
  }
  return tiles;
}
