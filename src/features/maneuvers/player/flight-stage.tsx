import { memo, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { FlightAnimation } from '@/content/flight-schema';

import type { LayerStyle } from '../drawing/aircraft-layers';
import {
  createStage,
  drawFrame,
  type Frame,
  type FrameLayer,
  listFrameLayers,
} from '../drawing/draw-frame';
import { SceneFrame } from '../drawing/scene-frame';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../drawing/scene-layout';
import { Scenery } from '../drawing/scenery';
import { SideBackdrop } from '../drawing/side-scenery';
import { WindBadge } from './wind-badge';

const BACKDROP_SCROLL_RATIO = 0.25;
const EMPTY_PATH = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function FramePath({
  frame,
  layer,
  pathProps,
}: LayerStyle<FrameLayer> & { frame: DerivedValue<Frame> }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: frame.get().paths[layer] || EMPTY_PATH }));
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}

interface ScrollingLayerProps {
  frame: DerivedValue<Frame>;
  /** In drawing units. */
  width: number;
  pointsPerUnit: number;
  scrollRatio: number;
  children: ReactNode;
}

/** Moves with a view transform, so its SVG is drawn only once. */
function ScrollingLayer({
  frame,
  width,
  pointsPerUnit,
  scrollRatio,
  children,
}: ScrollingLayerProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -frame.get().cameraX * scrollRatio * pointsPerUnit }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', width: width * pointsPerUnit }, scrollStyle]}>
      <Svg
        width={width * pointsPerUnit}
        height={SCENE_HEIGHT * pointsPerUnit}
        viewBox={`0 0 ${width} ${SCENE_HEIGHT}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

interface StageDrawingProps {
  animation: FlightAnimation;
  seed: string;
  progress: SharedValue<number>;
  pointsPerUnit: number;
}

function StageDrawing({
  animation,
  seed,
  progress,
  pointsPerUnit,
}: StageDrawingProps): ReactElement {
  const stage = useMemo(() => createStage(animation), [animation]);
  const frame = useDerivedValue(() => drawFrame(stage, progress.get()));
  const { layout } = stage;
  const backdropWidth = SCENE_WIDTH + (layout.width - SCENE_WIDTH) * BACKDROP_SCROLL_RATIO;

  return (
    <>
      {layout.scene.view !== 'top' && (
        <ScrollingLayer
          frame={frame}
          width={backdropWidth}
          pointsPerUnit={pointsPerUnit}
          scrollRatio={BACKDROP_SCROLL_RATIO}
        >
          <SideBackdrop layout={layout} seed={seed} width={backdropWidth} />
        </ScrollingLayer>
      )}
      <ScrollingLayer
        frame={frame}
        width={layout.width}
        pointsPerUnit={pointsPerUnit}
        scrollRatio={1}
      >
        <Scenery stage={stage} seed={seed} />
      </ScrollingLayer>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
          {listFrameLayers(stage.model).map((layerStyle, index) => (
            <FramePath key={index} frame={frame} {...layerStyle} />
          ))}
        </Svg>
      </View>
      {animation.wind && (
        <WindBadge
          wind={animation.wind}
          groundSpeedsKt={animation.frames.groundSpeedKt}
          progress={progress}
        />
      )}
    </>
  );
}

/** The aircraft over its scenery. A change of `progress` redraws it without a React render. */
export const FlightStage = memo(function FlightStage({
  title,
  ...drawingProps
}: Omit<StageDrawingProps, 'pointsPerUnit'> & { title: string }): ReactElement {
  const [pointsPerUnit, setPointsPerUnit] = useState(1);
  return (
    <SceneFrame
      accessible
      role="img"
      aria-label={`Animation of ${title}`}
      scene={drawingProps.animation.scene}
      onLayout={({ nativeEvent }) => setPointsPerUnit(nativeEvent.layout.width / SCENE_WIDTH)}
    >
      <StageDrawing {...drawingProps} pointsPerUnit={pointsPerUnit} />
    </SceneFrame>
  );
});
