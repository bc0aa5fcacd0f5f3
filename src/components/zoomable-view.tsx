import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  maxScale?: number;
  children: ReactNode;
}

/** Fills its parent and centres its children, with pinch zoom, pan and double-tap zoom. */
export function ZoomableView({ maxScale = 6, children }: ZoomableViewProps): ReactElement {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Moves the content, as far as its scaled edges allow. */
  function setOffset(x: number, y: number): void {
    'worklet';
    const limitX = (viewport.get().width * (scale.get() - 1)) / 2;
    const limitY = (viewport.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(x, -limitX, limitX));
    offsetY.set(clamp(y, -limitY, limitY));
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    const nextScale = clamp(scale.get() * event.scaleChange, 1, maxScale);
    const ratio = nextScale / scale.get();
    // The content under the focal point stays in place while the scale changes.
    const focalX = event.focalX - viewport.get().width / 2;
    const focalY = event.focalY - viewport.get().height / 2;
    scale.set(nextScale);
    setOffset(focalX + (offsetX.get() - focalX) * ratio, focalY + (offsetY.get() - focalY) * ratio);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => setOffset(offsetX.get() + event.changeX, offsetY.get() + event.changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((event) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((event.x - viewport.get().width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((event.y - viewport.get().height / 2) * (1 - nextScale)));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View
          style={[
            { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
            zoomStyle,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
