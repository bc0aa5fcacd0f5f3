import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { AIRCRAFT_MODELS, listAircraftLayers } from './aircraft-layers';
import { createLayerPaths, type Pose, projectAircraft } from './project-aircraft';

const DEFAULT_POSE: Pose = {
  headingDeg: 115,
  pitchDeg: 0,
  bankDeg: 0,
  rotorDeg: 35,
  cameraElevationDeg: 16,
  scale: 4,
};

interface AircraftDrawingProps extends Partial<Pose> {
  aircraft: keyof typeof AIRCRAFT_MODELS;
  x: number;
  y: number;
}

/** A still aircraft in any attitude, for use inside an Svg. */
export function AircraftDrawing({ aircraft, x, y, ...pose }: AircraftDrawingProps): ReactElement {
  const model = AIRCRAFT_MODELS[aircraft];
  const paths = createLayerPaths(projectAircraft(model, { ...DEFAULT_POSE, ...pose }), { x, y });
  return (
    <G>
      {listAircraftLayers(model).map(
        ({ layer, pathProps }, index) =>
          paths[layer] && <Path key={index} d={paths[layer]} {...pathProps} />,
      )}
    </G>
  );
}
