import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '@/theme/illustration-colors';

export interface ArtworkProps {
  isHighlighted: boolean;
}

const SVG_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: '0 0 220 130',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const YOKE_PATH = 'M20 18 L25 72 Q28 104 62 102 H158 Q192 104 195 72 L200 18';

function DragArrows({
  x,
  y,
  isHighlighted,
}: ArtworkProps & { x: number; y: number }): ReactElement {
  return (
    <Path
      d={`M${x - 8} ${y - 5} l8 -8 l8 8 M${x - 8} ${y + 5} l8 8 l8 -8`}
      fill="none"
      stroke={isHighlighted ? colors.highlight : colors.blueLight}
      strokeWidth={3.2}
    />
  );
}

function getOutlineColor(isHighlighted: boolean): string {
  return isHighlighted ? colors.highlight : colors.metal;
}

export function YokeArtwork({ isHighlighted }: ArtworkProps): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      <Rect x={94} y={50} width={32} height={40} rx={9} fill={colors.metal} />
      <Path d={YOKE_PATH} fill="none" stroke={getOutlineColor(isHighlighted)} strokeWidth={30} />
      <Path d={YOKE_PATH} fill="none" stroke={colors.black} strokeWidth={26} />
      <Path d="M16 34 L19 66 M196 22 L192 64" stroke={colors.metal} strokeWidth={3.5} />
      <Circle cx={20} cy={18} r={5} fill={colors.red} />
      <Rect
        x={72}
        y={72}
        width={76}
        height={54}
        rx={14}
        fill={colors.gauge}
        stroke={colors.metal}
        strokeWidth={2}
      />
      <DragArrows x={110} y={99} isHighlighted={isHighlighted} />
    </Svg>
  );
}

export function StickArtwork({ isHighlighted }: ArtworkProps): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      <Path
        d="M68 128 Q78 102 100 98 H120 Q142 102 152 128 Z"
        fill={colors.panelEdge}
        stroke={colors.metal}
        strokeWidth={2}
      />
      <Rect x={103} y={78} width={14} height={28} rx={4} fill={colors.concrete} />
      <Path
        d="M88 20 Q88 4 110 4 Q134 4 134 22 L128 72 Q136 86 122 86 H98 Q84 86 92 72 Z"
        fill={colors.black}
        stroke={getOutlineColor(isHighlighted)}
        strokeWidth={2.5}
      />
      <Circle cx={102} cy={19} r={5} fill={colors.red} />
      <Circle cx={119} cy={19} r={5} fill={colors.metal} />
      <DragArrows x={110} y={55} isHighlighted={isHighlighted} />
    </Svg>
  );
}

/** Pivots about its right end. */
export function CollectiveArtwork({ isHighlighted }: ArtworkProps): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      <Rect x={120} y={57} width={84} height={16} rx={6} fill={colors.concrete} />
      <Rect
        x={48}
        y={48}
        width={86}
        height={34}
        rx={12}
        fill={colors.black}
        stroke={getOutlineColor(isHighlighted)}
        strokeWidth={2.5}
      />
      <Path
        d="M72 55 V75 M84 55 V75 M96 55 V75 M108 55 V75 M120 55 V75"
        stroke={colors.metal}
        strokeWidth={3}
      />
      <Rect x={14} y={30} width={10} height={12} rx={3} fill={colors.red} />
      <Rect
        x={6}
        y={39}
        width={52}
        height={52}
        rx={14}
        fill={colors.gauge}
        stroke={getOutlineColor(isHighlighted)}
        strokeWidth={2.5}
      />
      <DragArrows x={32} y={65} isHighlighted={isHighlighted} />
      <Circle
        cx={200}
        cy={65}
        r={18}
        fill={colors.panelEdge}
        stroke={colors.metal}
        strokeWidth={2}
      />
      <Circle cx={200} cy={65} r={6} fill={colors.concrete} />
    </Svg>
  );
}
