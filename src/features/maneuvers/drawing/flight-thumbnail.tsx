import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { FlightAnimation } from '@/content/flight-schema';

import { createStage, drawFrame, listFrameLayers } from './draw-frame';
import { SceneFrame } from './scene-frame';
import { SCENE_HEIGHT, SCENE_WIDTH } from './scene-layout';
import { Scenery } from './scenery';
import { SideBackdrop } from './side-scenery';

/** The aircraft is enlarged so that it reads at the size of a tile. */
const MIN_AIRCRAFT_SCALE = { top: 2.5, side: 4.6, aloft: 4 };

interface FlightThumbnailProps {
  animation: FlightAnimation;
  seed: string;
}

function PreviewDrawing({ animation, seed }: FlightThumbnailProps): ReactElement {
  const { scene, previewProgress } = animation;
  const stage = createStage({ ...animation, scene: { ...scene, screenCount: 1 } });
  const aircraftScale = Math.max(stage.layout.aircraftScale, MIN_AIRCRAFT_SCALE[scene.view]);
  const { paths } = drawFrame(
    { ...stage, layout: { ...stage.layout, aircraftScale } },
    previewProgress,
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
      {scene.view !== 'top' && (
        <SideBackdrop layout={stage.layout} seed={seed} width={SCENE_WIDTH} />
      )}
      <Scenery stage={stage} seed={seed} />
      {listFrameLayers(stage.model).map(({ layer, pathProps }, index) =>
        paths[layer] ? <Path key={index} d={paths[layer]} {...pathProps} /> : null,
      )}
    </Svg>
  );
}

/** One frame of a flight, with the whole track on one screen. */
export const FlightThumbnail = memo(function FlightThumbnail(
  props: FlightThumbnailProps,
): ReactElement {
  return (
    <SceneFrame aria-hidden scene={props.animation.scene}>
      <PreviewDrawing {...props} />
    </SceneFrame>
  );
});
