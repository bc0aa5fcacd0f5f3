import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { illustrationColors } from '@/theme/illustration-colors';

const PIECE_COUNT = 28;
const FAN_ANGLE_DEG = 250;
const { blue, orange, violet, green, yellow } = illustrationColors;
const pieceColors = [blue, orange, violet, green, yellow];

/** Bursts from the centre of its parent and rests in a fan, at most `radius` from that centre. */
export function Confetti({ radius = 165 }: { radius?: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 1100, easing: Easing.out(Easing.exp) }));
  }, [progress]);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  radius: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, radius, progress }: ConfettiPieceProps): ReactElement {
  const angleRad = ((index / (PIECE_COUNT - 1) - 0.5) * FAN_ANGLE_DEG * Math.PI) / 180;
  // Multiplying the index by primes scatters distance and spin without a random source.
  const distance = radius * (0.78 + ((index * 7) % 11) / 50);
  const spinDeg = 180 + ((index * 67) % 360);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: Math.sin(angleRad) * distance * progress.get() },
      { translateY: -Math.cos(angleRad) * distance * progress.get() },
      { rotate: `${spinDeg * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: 8,
          height: 13,
          borderRadius: 3,
          backgroundColor: pieceColors[index % pieceColors.length],
        },
        burstStyle,
      ]}
    />
  );
}
