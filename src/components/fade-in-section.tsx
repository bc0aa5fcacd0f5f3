import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 400;
const STAGGER_MS = 80;
const RISE_DISTANCE = 12;

interface FadeInSectionProps {
  /** Position among the screen's sections, which sets the delay. */
  index?: number;
  /** Lays out the children. */
  className?: string;
  children: ReactNode;
}

export function FadeInSection({
  index = 0,
  className,
  children,
}: FadeInSectionProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return (
    <Animated.View style={fadeStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
