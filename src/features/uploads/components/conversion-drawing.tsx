import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '@/theme/illustration-colors';

const ROW_INDEXES = [0, 1, 2, 3, 4];
const TAB_COLORS = [colors.blue, colors.yellow, colors.red];

/** A paper checklist that becomes a tabbed one on a tablet. */
export function ConversionDrawing(): ReactElement {
  return (
    <Svg width="100%" height={150} viewBox="0 0 320 150" aria-hidden>
      <G transform="rotate(-6 70 78)">
        <Rect
          x={20}
          y={14}
          width={98}
          height={126}
          rx={6}
          fill={colors.white}
          stroke={colors.cloudShade}
          strokeWidth={2}
        />
        <Rect x={30} y={26} width={78} height={12} rx={2} fill={colors.ink} />
        {ROW_INDEXES.map((index) => (
          <G key={index} transform={`translate(30 ${52 + index * 17})`}>
            <Rect width={24 + (index % 3) * 6} height={5} rx={2} fill={colors.metal} />
            <Line
              x1={40}
              x2={58}
              y1={4}
              y2={4}
              stroke={colors.metal}
              strokeWidth={2}
              strokeDasharray="2 3"
            />
            <Rect x={61} width={17} height={5} rx={2} fill={colors.ink} />
          </G>
        ))}
      </G>
      <Circle cx={155} cy={76} r={19} fill={colors.yellow} />
      <Path
        d="M146 76h17m-7-8 8 8-8 8"
        fill="none"
        stroke={colors.ink}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={190} y={4} width={114} height={142} rx={14} fill={colors.ink} />
      <Rect x={197} y={11} width={100} height={128} rx={8} fill={colors.white} />
      {TAB_COLORS.map((color, index) => (
        <Rect key={color} x={203 + index * 30} y={18} width={28} height={15} rx={5} fill={color} />
      ))}
      {ROW_INDEXES.map((index) => (
        <G key={index} transform={`translate(210 ${48 + index * 19})`}>
          <Circle r={6.5} fill={index < 3 ? colors.green : colors.cloudShade} />
          {index < 3 && (
            <Path
              d="M-3 0l2 2.5 4-5"
              fill="none"
              stroke={colors.white}
              strokeWidth={2}
              strokeLinecap="round"
            />
          )}
          <Rect x={12} y={-3} width={28 + (index % 3) * 6} height={6} rx={3} fill={colors.ink} />
          <Rect x={60} y={-3} width={20} height={6} rx={3} fill={colors.blue} />
        </G>
      ))}
    </Svg>
  );
}
