import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

export type MascotPose = 'wave' | 'celebrate' | 'thinking' | 'reading' | 'offline' | 'sad';

interface PoseParts {
  /** Drawn behind the body. */
  wingPath: string;
  eyes: ReactElement;
  /** Drawn over the body. */
  foreground?: ReactElement;
}

const LEFT_WING_DOWN = 'M48 108c-18 12-26 32-22 50 16-2 28-14 32-30z';
const RIGHT_WING_DOWN = 'M152 108c18 12 26 32 22 50-16-2-28-14-32-30z';

function renderEyes(offsetX: number, offsetY: number, browPath?: string): ReactElement {
  return (
    <G>
      {[79, 121].map((eyeX) => (
        <G key={eyeX} transform={`translate(${eyeX + offsetX} ${76 + offsetY})`}>
          <Circle r={8.5} fill={paint.ink} />
          <Circle cx={3} cy={-3} r={3} fill={paint.white} />
        </G>
      ))}
      {browPath ? (
        <Path d={browPath} stroke={paint.ink} strokeWidth={3.5} strokeLinecap="round" fill="none" />
      ) : null}
    </G>
  );
}

export const mascotPoses: Record<MascotPose, PoseParts> = {
  wave: {
    wingPath: `${LEFT_WING_DOWN}M150 122c22-2 38-18 42-40-20-2-38 8-48 26z`,
    eyes: renderEyes(0, 0),
  },
  celebrate: {
    wingPath:
      'M52 124C28 118 12 98 12 74c22 2 40 16 48 34zM148 124c24-6 40-26 40-50-22 2-40 16-48 34z',
    eyes: (
      <Path
        d="M69 79q8-11 16 0M115 79q8-11 16 0"
        stroke={paint.ink}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
    ),
  },
  thinking: {
    wingPath: LEFT_WING_DOWN,
    eyes: renderEyes(4, -5),
    foreground: (
      <G>
        <Path
          d="M158 120c4 18-6 30-20 28-14-2-26-14-30-28 14-4 30-2 50 0z"
          fill={paint.puffinWing}
        />
        <Path
          d="M170 20c0-14 21-14 21-1 0 8-10 8-10 17"
          stroke={paint.yellow}
          strokeWidth={6}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={181} cy={47} r={3.8} fill={paint.yellow} />
      </G>
    ),
  },
  reading: {
    wingPath: 'M48 110c-12 10-14 28-4 42l14-20zM152 110c12 10 14 28 4 42l-14-20z',
    eyes: renderEyes(0, 5),
    foreground: (
      <G>
        <Path d="M58 122q24-4 42 8 18-12 42-8v10H58z" fill={paint.cloudShade} />
        <Path d="M52 127q28-3 48 8v40q-20-11-48-8z" fill={paint.yellow} />
        <Path d="M148 127q-28-3-48 8v40q20-11 48-8z" fill={paint.orange} />
        <Path
          d="M112 145q12-5 24-6M112 154q8-3 16-4"
          stroke={paint.white}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Ellipse cx={51} cy={148} rx={9} ry={13} fill={paint.puffinWing} />
        <Ellipse cx={149} cy={148} rx={9} ry={13} fill={paint.puffinWing} />
      </G>
    ),
  },
  offline: {
    wingPath: LEFT_WING_DOWN + RIGHT_WING_DOWN,
    eyes: renderEyes(3, -2, 'M69 63h16M115 63h16'),
    foreground: (
      <G>
        <Path
          d="M152 46a13 13 0 0 1 -1 -26 17 17 0 0 1 32 -2 14 14 0 0 1 1 28z"
          fill={paint.cloudShade}
        />
        <Path
          d="M161 21l14 14M175 21l-14 14"
          stroke={paint.red}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
    ),
  },
  sad: {
    wingPath: LEFT_WING_DOWN + RIGHT_WING_DOWN,
    eyes: renderEyes(0, 4, 'M67 69l18-6M133 69l-18-6'),
    foreground: <Path d="M131 88c5 7 7 10 7 13a7 7 0 0 1 -14 0c0-3 2-6 7-13z" fill={paint.sky} />,
  },
};
