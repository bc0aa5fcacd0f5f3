import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';
import { useThemeColors, useThemeScheme } from '@/theme/theme-provider';

import { mascotPoses, type MascotPose } from './mascot-poses';

export type { MascotPose };

interface MascotProps {
  pose?: MascotPose;
  size?: number;
  /** Draws a tinted disc behind the puffin. */
  halo?: boolean;
}

export const Mascot = memo(function Mascot({
  pose = 'wave',
  size = 120,
  halo = false,
}: MascotProps): ReactElement {
  const colors = useThemeColors();
  const isDark = useThemeScheme() === 'dark';
  const { wingPath, eyes, foreground } = mascotPoses[pose];
  // The navy plumage needs an outline to separate it from a dark page.
  const outline = isDark ? { stroke: paint.storm, strokeWidth: 2 } : undefined;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={halo ? '-16 -12 232 232' : '0 0 200 200'}>
        {halo && <Circle cx={100} cy={104} r={116} fill={colors.primary.tint} />}
        <Ellipse cx={100} cy={190} rx={50} ry={6} fill={paint.ink} opacity={0.1} />
        <Path
          d="M66 186q2-14 16-14t16 14q-16 4-32 0zM102 186q2-14 16-14t16 14q-16 4-32 0z"
          fill={paint.orange}
        />
        <G {...outline}>
          <Path d={wingPath} fill={paint.puffinWing} />
          <Path
            d="M100 26c36 0 56 26 56 62v34c0 34-22 56-56 56s-56-22-56-56V88c0-36 20-62 56-62z"
            fill={paint.puffinBody}
          />
        </G>
        <G fill={paint.white}>
          <Ellipse cx={100} cy={146} rx={38} ry={31} />
          <Circle cx={78} cy={79} r={25} />
          <Circle cx={122} cy={79} r={25} />
        </G>
        {eyes}
        <Ellipse cx={66} cy={92} rx={7} ry={4.5} fill={paint.puffinCheek} />
        <Ellipse cx={134} cy={92} rx={7} ry={4.5} fill={paint.puffinCheek} />
        <Path
          d="M100 78c10 0 17 8 17 16 0 10-10 19-17 23-7-4-17-13-17-23 0-8 7-16 17-16z"
          fill={paint.orange}
        />
        <Path d="M100 78c9 0 15 6 16.5 13q-16.5-7-33 0C85 84 91 78 100 78z" fill={paint.yellow} />
        <G fill="none" strokeLinecap="round">
          <Path
            d={pose === 'sad' || pose === 'offline' ? 'M90 104q10-6 20 0' : 'M88 101q12 7 24 0'}
            stroke={paint.orangeDark}
            strokeWidth={2.5}
          />
          <Path d="M41 72C41 36 66 18 100 18s59 18 59 54" stroke={paint.blue} strokeWidth={9} />
          <Path d="M40 100q4 18 28 17" stroke={paint.blueLight} strokeWidth={4} />
        </G>
        <G fill={paint.blue}>
          <Rect x={28} y={60} width={22} height={42} rx={11} />
          <Rect x={150} y={60} width={22} height={42} rx={11} />
          <Rect x={64} y={111} width={16} height={11} rx={5.5} />
        </G>
        <Rect x={33} y={68} width={5} height={18} rx={2.5} fill={paint.blueLight} />
        <Rect x={162} y={68} width={5} height={18} rx={2.5} fill={paint.blueLight} />
        {foreground}
      </Svg>
    </View>
  );
});
