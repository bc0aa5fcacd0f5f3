import { interpolateLinear } from '@/aviation/interpolation';
import type { Point } from '@/components/svg-geometry';
import type { FlightAnimation } from '@/content/flight-schema';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { AIRCRAFT_MODELS, type LayerStyle, listAircraftLayers } from './aircraft-layers';
import type { AircraftModel } from './model-parts';
import {
  type AircraftLayer,
  createLayerPaths,
  formatPolyline,
  type Polygon,
  projectAircraft,
} from './project-aircraft';
import {
  createSceneLayout,
  GROUND_Y,
  locatePoint,
  SCENE_WIDTH,
  type SceneLayout,
} from './scene-layout';

const ROTOR_TURN_COUNT = 61.3;
const TRAIL_FRAME_STEP = 2;
/** A little tilt shows which wing is low. A side view also turns the nose slightly to the camera. */
const CAMERAS = {
  top: { elevationDeg: 72, headingOffsetDeg: 0 },
  side: { elevationDeg: 9, headingOffsetDeg: 14 },
  hover: { elevationDeg: 3, headingOffsetDeg: 0 },
};

export type FrameLayer = AircraftLayer | 'trail' | 'shadow';

/** Everything that `drawFrame` needs, as plain data that can be copied to the UI thread. */
export interface Stage {
  frames: FlightAnimation['frames'];
  layout: SceneLayout;
  model: AircraftModel;
  camera: (typeof CAMERAS)['top'];
  /** The centre of gravity in each frame. */
  track: Point[];
}

export interface Frame {
  /** The left edge of the screen within the scenery. */
  cameraX: number;
  paths: Partial<Record<FrameLayer, string>>;
}

/** Extra height, up to 14 units, so that a hover shows and the tail clears the ground in a flare. */
function computeTailClearance(altitudeFt: number): number {
  return (14 * altitudeFt) / (altitudeFt + 4);
}

export function createStage(animation: FlightAnimation): Stage {
  const { frames, scene } = animation;
  const layout = createSceneLayout(animation);
  const model = AIRCRAFT_MODELS[animation.aircraft];
  const gearHeight = scene.view === 'side' ? model.gearHeightFt * layout.aircraftScale : 0;
  const isEnlargedHelicopter =
    animation.aircraft === 'helicopter' && scene.view === 'side' && !scene.widthFt;
  const track = frames.xFt.map((xFt, index) => {
    const altitudeFt = frames.altitudeFt[index] ?? 0;
    const { x, y } = locatePoint(layout, xFt, frames.yFt[index] ?? 0, altitudeFt);
    return { x, y: y - gearHeight - (isEnlargedHelicopter ? computeTailClearance(altitudeFt) : 0) };
  });
  const sideCamera = scene.widthFt ? CAMERAS.hover : CAMERAS.side;
  return { frames, layout, model, track, camera: scene.view === 'top' ? CAMERAS.top : sideCamera };
}

export function listFrameLayers(model: AircraftModel): LayerStyle<FrameLayer>[] {
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return [
    { layer: 'shadow', pathProps: { fill: paint.ink, fillOpacity: 0.22 } },
    { layer: 'trail', pathProps: { ...line, stroke: paint.white, strokeWidth: 5.5 } },
    { layer: 'trail', pathProps: { ...line, stroke: paint.magenta, strokeWidth: 3 } },
    ...listAircraftLayers(model),
  ];
}

/** Interpolates between the two frames around `progress`, which runs from 0 to 1. */
export function sampleFrames(values: number[], progress: number): number {
  'worklet';
  const position = Math.min(1, Math.max(0, progress)) * (values.length - 1);
  const value = values[Math.floor(position)] ?? 0;
  return interpolateLinear(value, values[Math.ceil(position)] ?? value, position % 1);
}

function drawShadow(
  { layout }: Stage,
  polygons: Polygon[],
  center: Point,
  altitudeFt: number,
): string {
  'worklet';
  if (layout.scene.view === 'aloft') return '';
  if (layout.scene.view === 'side') {
    if (layout.scene.slopeDeg) return '';
    const radius = (layout.aircraftScale * 10) / (1 + altitudeFt / 120);
    const arc = `a${radius} ${radius / 12} 0 1 0`;
    const left = center.x - radius * 1.2;
    return `M${left} ${GROUND_Y + 1}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  }
  const distance = Math.min(18, 1 + Math.sqrt(altitudeFt) * layout.aircraftScale * 0.3);
  const offset = { x: center.x + distance * 0.7, y: center.y + distance };
  return polygons
    .filter(({ layer }) => layer !== 'disc' && layer !== 'blade')
    .map(({ points }) => `${formatPolyline(points, offset)}Z`)
    .join('');
}

/** The moving paths at `progress`, in the coordinates of the screen. */
export function drawFrame(stage: Stage, progress: number): Frame {
  'worklet';
  const { frames, layout, model, camera, track } = stage;
  const altitudeFt = sampleFrames(frames.altitudeFt, progress);
  const framePosition = progress * (track.length - 1);
  const previous = track[Math.floor(framePosition)] ?? layout.origin;
  const next = track[Math.ceil(framePosition)] ?? previous;
  const position = {
    x: interpolateLinear(previous.x, next.x, framePosition % 1),
    y: interpolateLinear(previous.y, next.y, framePosition % 1),
  };
  const cameraX = Math.min(
    layout.width - SCENE_WIDTH,
    Math.max(0, position.x - SCENE_WIDTH * 0.45),
  );
  const center = { x: position.x - cameraX, y: position.y };

  const polygons = projectAircraft(model, {
    headingDeg: sampleFrames(frames.headingDeg, progress) + camera.headingOffsetDeg,
    pitchDeg: sampleFrames(frames.pitchDeg, progress),
    bankDeg: sampleFrames(frames.bankDeg, progress),
    rotorDeg: progress * ROTOR_TURN_COUNT * 360,
    cameraElevationDeg: camera.elevationDeg,
    scale: layout.aircraftScale,
  });
  const trail = track.filter(
    (_, index) => index <= framePosition && index % TRAIL_FRAME_STEP === 0,
  );
  return {
    cameraX,
    paths: {
      ...createLayerPaths(polygons, center),
      trail: formatPolyline([...trail, position], { x: -cameraX, y: 0 }),
      shadow: drawShadow(stage, polygons, center, altitudeFt),
    },
  };
}
