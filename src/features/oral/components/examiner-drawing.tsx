import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Mascot } from '@/components/mascot';
import type { MascotPose } from '@/components/mascot-poses';
import { illustrationColors as colors } from '@/theme/illustration-colors';

const WIDTH = 280;
const HEIGHT = 150;

/** The mascot at an examiner's desk, with books and a microphone. */
export function ExaminerDrawing({ pose }: { pose: MascotPose }): ReactElement {
  return (
    <View aria-hidden className="items-center self-center" style={{ width: WIDTH, height: HEIGHT }}>
      <Mascot pose={pose} size={144} />
      <Svg width={WIDTH} height={HEIGHT} style={{ position: 'absolute' }}>
        <Rect x={14} y={112} width={58} height={12} rx={3} fill={colors.blue} />
        <Rect x={20} y={101} width={50} height={11} rx={3} fill={colors.red} />
        <Rect x={17} y={92} width={46} height={9} rx={3} fill={colors.yellow} />
        <Path d="M24 118h38M28 106.5h34" stroke={colors.white} strokeWidth={2} />
        <Path
          d="M232 103v19M220 122h24"
          stroke={colors.metal}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M217 88a15 15 0 0 0 30 0"
          stroke={colors.metal}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
        <Rect x={223} y={64} width={18} height={33} rx={9} fill={colors.violet} />
        <Circle cx={232} cy={75} r={3} fill={colors.white} />
        <Path
          d="M254 70a16 16 0 0 1 0 20M262 63a27 27 0 0 1 0 34"
          stroke={colors.violet}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Rect x={12} y={132} width={WIDTH - 24} height={18} rx={4} fill={colors.orangeDark} />
        <Rect x={0} y={123} width={WIDTH} height={13} rx={6} fill={colors.orange} />
      </Svg>
    </View>
  );
}
