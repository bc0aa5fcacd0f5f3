import { measureTagWidth, TAG_HEIGHT } from '@/components/local-map/map-symbols';
import type { MapSize } from '@/components/local-map/viewport';
import type { Point } from '@/components/svg-geometry';

const SYMBOL_RADIUS = 7;
const SYMBOL_CLEARANCE = 11;
const TRACK_SAMPLE_SPACING = 8;
const MAX_SEGMENT_SAMPLE_COUNT = 60;

interface Tag extends Point {
  text: string;
}

function isCovering(tag: Tag, point: Point, marginX: number, marginY = marginX): boolean {
  return (
    Math.abs(tag.x - point.x) < measureTagWidth(tag.text) / 2 + marginX &&
    Math.abs(tag.y - point.y) < TAG_HEIGHT / 2 + marginY
  );
}

function isInside({ x, y, text }: Tag, { width, height }: MapSize): boolean {
  const halfWidth = measureTagWidth(text) / 2;
  return (
    x >= halfWidth && x <= width - halfWidth && y >= TAG_HEIGHT / 2 && y <= height - TAG_HEIGHT / 2
  );
}

/** Beside the anchor, above and below it, then at its corners. */
function listPositions({ x, y, text }: Tag): Tag[] {
  const offsetX = measureTagWidth(text) / 2 + SYMBOL_CLEARANCE;
  const offsetY = TAG_HEIGHT / 2 + SYMBOL_CLEARANCE;
  const sides = [
    { x: offsetX, y: 0 },
    { x: -offsetX, y: 0 },
    { x: 0, y: -offsetY },
    { x: 0, y: offsetY },
  ];
  const corners = [1, -1].flatMap((signX) =>
    [1, -1].map((signY) => ({ x: signX * (offsetX - 3), y: signY * (offsetY - 8) })),
  );
  return [...sides, ...corners].map((offset) => ({ text, x: x + offset.x, y: y + offset.y }));
}

function sampleTrack(points: Point[]): Point[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1] ?? end;
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const count = Math.min(MAX_SEGMENT_SAMPLE_COUNT, Math.ceil(length / TRACK_SAMPLE_SPACING));
    return Array.from({ length: count }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / count,
      y: start.y + ((end.y - start.y) * step) / count,
    }));
  });
}

/**
 * Moves each tag beside its anchor, to the free position that hides the least of `track`.
 * Earlier anchors have priority, and a tag with no free position is dropped.
 */
export function positionTags(anchors: Tag[], track: Point[], size: MapSize): Tag[] {
  const samples = sampleTrack(track);
  const tags: Tag[] = [];
  const isFree = (tag: Tag): boolean =>
    isInside(tag, size) &&
    !anchors.some((anchor) => isCovering(tag, anchor, SYMBOL_RADIUS)) &&
    !tags.some((other) => isCovering(tag, other, measureTagWidth(other.text) / 2, TAG_HEIGHT / 2));
  for (const anchor of anchors) {
    const [best] = listPositions(anchor)
      .filter(isFree)
      .map((tag) => ({
        tag,
        hiddenCount: samples.filter((sample) => isCovering(tag, sample, 2)).length,
      }))
      .sort((first, second) => first.hiddenCount - second.hiddenCount);
    if (best) tags.push(best.tag);
  }
  return tags;
}
