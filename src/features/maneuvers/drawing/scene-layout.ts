import type { Point } from '@/components/svg-geometry';
import type { FlightAnimation, Scene } from '@/content/flight-schema';

/** One screen of a scene, in drawing units. */
export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 270;
/** Where the wheels touch in a side view. */
export const GROUND_Y = 226;

const TOP_VIEW_MARGIN = 40;
const WIND_BADGE_INSET = 20;
const SIDE_VIEW_MARGIN = 80;
const ALTITUDE_BAND_HEIGHT = 156;
const ALOFT_CENTER_Y = 128;
/** Keeps a change of 100 feet from filling the sky. */
const MIN_ALOFT_RANGE_FT = 380;
const MAX_DEPTH_HEIGHT = 30;

/** Maps feet to drawing units. Distance and altitude have their own scales. */
export interface SceneLayout {
  scene: Scene;
  width: number;
  /** Where xFt, yFt and altitudeFt are all 0. */
  origin: Point;
  xScale: number;
  yScale: number;
  altitudeScale: number;
  aircraftScale: number;
}

function computeExtent(values: number[]): { center: number; range: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, range: Math.max(1, maximum - minimum) };
}

function createTopLayout({ frames, wind }: FlightAnimation, scene: Scene): SceneLayout {
  const width = SCENE_WIDTH * scene.screenCount;
  const topInset = wind ? WIND_BADGE_INSET : 0;
  const x = computeExtent(frames.xFt);
  const y = computeExtent(frames.yFt);
  const scale = scene.widthFt
    ? SCENE_WIDTH / scene.widthFt
    : Math.min(
        (width - 2 * TOP_VIEW_MARGIN) / x.range,
        (SCENE_HEIGHT - topInset - 2 * TOP_VIEW_MARGIN) / y.range,
      );
  const fittedAircraftScale = scene.screenCount > 1 ? 2.7 : 1.7;
  return {
    scene,
    width,
    origin: {
      x: width / 2 - x.center * scale,
      y: (SCENE_HEIGHT + topInset) / 2 + y.center * scale,
    },
    xScale: scale,
    yScale: scale,
    altitudeScale: 0,
    aircraftScale: scene.widthFt ? scale : fittedAircraftScale,
  };
}

function createHoverLayout(scene: Scene, widthFt: number): SceneLayout {
  const scale = SCENE_WIDTH / widthFt;
  return {
    scene,
    width: SCENE_WIDTH,
    // Seen from the side, the tail boom needs room on the left.
    origin: { x: SCENE_WIDTH * (scene.slopeDeg ? 0.5 : 0.54), y: GROUND_Y },
    xScale: scale,
    yScale: 0,
    altitudeScale: scale,
    aircraftScale: scale,
  };
}

function createSideLayout({ frames }: FlightAnimation, scene: Scene): SceneLayout {
  const width = SCENE_WIDTH * scene.screenCount;
  const x = computeExtent(frames.xFt);
  const y = computeExtent(frames.yFt);
  const altitude = computeExtent(frames.altitudeFt);
  const xScale = (width - 2 * SIDE_VIEW_MARGIN) / x.range;
  const yScale = Math.min(xScale * scene.depthFactor, MAX_DEPTH_HEIGHT / y.range);
  const bandHeight = ALTITUDE_BAND_HEIGHT - y.range * yScale;
  const isAloft = scene.view === 'aloft';
  const altitudeScale = isAloft
    ? bandHeight / Math.max(altitude.range, MIN_ALOFT_RANGE_FT)
    : bandHeight / Math.max(80, ...frames.altitudeFt);
  const aloftOriginY = ALOFT_CENTER_Y + altitude.center * altitudeScale + y.center * yScale;
  return {
    scene,
    width,
    origin: { x: width / 2 - x.center * xScale, y: isAloft ? aloftOriginY : GROUND_Y },
    xScale,
    yScale,
    altitudeScale,
    aircraftScale: isAloft && scene.screenCount < 2 ? 2.9 : 4,
  };
}

export function createSceneLayout(animation: FlightAnimation): SceneLayout {
  const { scene } = animation;
  if (scene.view === 'top') return createTopLayout(animation, scene);
  return scene.widthFt
    ? createHoverLayout(scene, scene.widthFt)
    : createSideLayout(animation, scene);
}

export function locatePoint(
  layout: SceneLayout,
  xFt: number,
  yFt: number,
  altitudeFt: number,
): Point {
  'worklet';
  return {
    x: layout.origin.x + xFt * layout.xScale,
    y: layout.origin.y - yFt * layout.yScale - altitudeFt * layout.altitudeScale,
  };
}
