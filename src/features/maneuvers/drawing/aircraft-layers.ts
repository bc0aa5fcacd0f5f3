import type { PathProps } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { SINGLE_MODEL, TWIN_MODEL } from './airplane-models';
import type { AircraftModel } from './model-parts';
import type { AircraftLayer } from './project-aircraft';
import { DRONE_MODEL, HELICOPTER_MODEL } from './rotorcraft-models';

export const AIRCRAFT_MODELS = {
  single: SINGLE_MODEL,
  twin: TWIN_MODEL,
  helicopter: HELICOPTER_MODEL,
  drone: DRONE_MODEL,
};

export interface LayerStyle<Layer extends string> {
  layer: Layer;
  pathProps: PathProps;
}

/** From back to front. Only the paths change between frames, never the order or the colours. */
export function listAircraftLayers(model: AircraftModel): LayerStyle<AircraftLayer>[] {
  const outline = { stroke: paint.ink, strokeWidth: 1, strokeLinejoin: 'round' } as const;
  return [
    { layer: 'far-metal', pathProps: { ...outline, fill: paint.asphalt } },
    { layer: 'far-wing', pathProps: { ...outline, fill: paint.metalLight } },
    { layer: 'far-accent', pathProps: { ...outline, fill: model.accentColor } },
    // The fill is drawn over the stroke, which hides the joints between the body's solids.
    { layer: 'body', pathProps: { ...outline, strokeWidth: 2.2 } },
    {
      layer: 'body',
      pathProps: { ...outline, strokeWidth: 0.4, stroke: model.bodyColor, fill: model.bodyColor },
    },
    { layer: 'stripe', pathProps: { fill: model.stripeColor } },
    { layer: 'glass', pathProps: { fill: paint.puffinBody } },
    { layer: 'near-metal', pathProps: { ...outline, fill: paint.asphalt } },
    { layer: 'near-wing', pathProps: { ...outline, fill: paint.cloud } },
    { layer: 'near-accent', pathProps: { ...outline, fill: model.accentColor } },
    { layer: 'disc', pathProps: { fill: paint.ink, fillOpacity: 0.14 } },
    { layer: 'blade', pathProps: { ...outline, strokeWidth: 1.8, strokeOpacity: 0.75 } },
  ];
}
