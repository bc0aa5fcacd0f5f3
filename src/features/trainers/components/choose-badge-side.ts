import { LOCAL_ORIGIN } from '@/aviation';
import { convertToPixels, type Viewport } from '@/components/local-map/viewport';

/** In pixels from the top left corner: the wind badge plus the radius of a compass rose. */
const OVERLAP_WIDTH = 150;
const OVERLAP_HEIGHT = 66;

/** The top corner for the wind badge: left, unless that would cover the station at the origin. */
export function chooseBadgeSide(viewport: Viewport): 'left' | 'right' {
  const { x, y } = convertToPixels(viewport, LOCAL_ORIGIN);
  return x < Math.min(OVERLAP_WIDTH, viewport.width / 2) && y < OVERLAP_HEIGHT ? 'right' : 'left';
}
