import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/icon-button';
import { projectToWorld } from '@/content/chart-projection';

import type { Waypoint } from '../plan';
import {
  computeLayerTransform,
  fitCamera,
  MAX_SCALE,
  MIN_SCALE,
  type Camera,
  type Size,
} from './camera';
import { ChartCaption } from './chart-caption';
import { ChartLayers } from './chart-layers';

/** The chart is drawn this far beyond each edge, so that a drag reveals it. */
const OVERSCAN = 140;
/** Keeps the fitted route above the zoom buttons. */
const CONTROLS_INSET = 44;

/**
 * A gesture moves `liveCamera` on the UI thread, and the chart is redrawn for `drawnCamera` when it
 * ends. Both transforms are relative to the fixed `initialCamera`, so a redraw needs no reset of the
 * animated transform, which would land on another frame and flicker.
 */
export function InteractiveMap({
  size,
  waypoints,
}: {
  size: Size;
  waypoints: readonly Waypoint[];
}): ReactElement {
  const [initialCamera] = useState(() =>
    fitCamera(waypoints.map(projectToWorld), { ...size, height: size.height - 2 * CONTROLS_INSET }),
  );
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const liveCamera = useSharedValue(initialCamera);
  const layerSize = useMemo(
    () => ({ width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN }),
    [size],
  );

  function moveCamera(camera: Camera): void {
    liveCamera.set(camera);
    setDrawnCamera(camera);
  }

  function zoomCamera(factor: number): void {
    const camera = liveCamera.get();
    moveCamera({ ...camera, scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) });
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = liveCamera.get();
      liveCamera.set({
        x: clamp(x - changeX / scale, 0, 1),
        y: clamp(y - changeY / scale, 0, 1),
        scale,
      });
    })
    .onEnd(() => scheduleOnRN(setDrawnCamera, liveCamera.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const camera = liveCamera.get();
      const scale = clamp(camera.scale * scaleChange, MIN_SCALE, MAX_SCALE);
      // The world point under the fingers stays under them.
      const shift = 1 / camera.scale - 1 / scale;
      liveCamera.set({
        x: camera.x + (focalX - size.width / 2) * shift,
        y: camera.y + (focalY - size.height / 2) * shift,
        scale,
      });
    })
    .onEnd(() => scheduleOnRN(setDrawnCamera, liveCamera.get()));
  const liveStyle = useAnimatedStyle(() => ({
    transform: computeLayerTransform(initialCamera, liveCamera.get()),
  }));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label="Chart of the route"
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, liveStyle]}>
            <View
              style={{
                position: 'absolute',
                left: -OVERSCAN,
                top: -OVERSCAN,
                ...layerSize,
                transform: computeLayerTransform(drawnCamera, initialCamera),
              }}
            >
              <ChartLayers camera={drawnCamera} size={layerSize} waypoints={waypoints} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ChartCaption camera={drawnCamera} size={size} />
      <View className="absolute bottom-7 right-3 flex-row gap-2">
        <IconButton icon={Plus} label="Zoom in" variant="outline" onPress={() => zoomCamera(2)} />
        <IconButton
          icon={Minus}
          label="Zoom out"
          variant="outline"
          onPress={() => zoomCamera(0.5)}
        />
        <IconButton
          icon={Maximize}
          label="Show the whole route"
          variant="outline"
          onPress={() => moveCamera(initialCamera)}
        />
      </View>
    </>
  );
}
