import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { DRAWING_COLORS } from './drawing-colors';

const { body, shade, glass, metal, tire } = DRAWING_COLORS;

function Skids(): ReactElement {
  return (
    <Path
      d="M116 68 L112 82 M152 68 L155 82 M100 82 H168 Q174 82 177 78"
      fill="none"
      strokeWidth={2.4}
    />
  );
}

function MainRotor({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G>
      <Path d={`M${x} ${y} V${y + 14}`} strokeWidth={2.6} />
      <Path
        d={`M${x - 72} ${y - 2} L${x} ${y} L${x + 70} ${y - 2}`}
        fill="none"
        stroke={metal}
        strokeWidth={2.8}
      />
      <Ellipse cx={x} cy={y} rx={5} ry={2.4} fill={tire} />
    </G>
  );
}

function TailRotor({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={y} r={12} fill={metal} opacity={0.25} stroke="none" />
      <Path d={`M${x - 7} ${y - 9} L${x + 7} ${y + 9}`} stroke={metal} strokeWidth={2.4} />
    </G>
  );
}

export function SmallTeeteringHelicopter({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Skids />
      <MainRotor x={124} y={12} />
      <Path d="M118 41 L28 41 V45 L116 49 Z" fill={body} />
      <Path d="M36 42 L29 27 H34 L43 42 L37 56 H32 Z" fill={color} />
      <TailRotor x={26} y={43} />
      <Path d="M104 50 H124 V68 H110 Q103 63 104 50 Z" fill={metal} />
      <Path d="M117 42 L120 18 H128 L132 40 Z" fill={body} />
      <Path
        d="M112 40 Q130 33 146 38 Q166 46 168 60 Q167 71 146 71 H124 Q121 54 112 50 Z"
        fill={color}
      />
      <Path
        d="M145 40 Q163 47 165 59 H150 Z M129 41 H141 L146 58 H132 Z"
        fill={glass}
        strokeWidth={1}
      />
    </G>
  );
}

export function LargeTeeteringHelicopter({
  color,
  hasRearWindow,
  isTurbine,
}: {
  color: string;
  hasRearWindow?: boolean;
  isTurbine?: boolean;
}): ReactElement {
  return (
    <G>
      <Skids />
      <MainRotor x={122} y={8} />
      <Path d="M102 41 L16 40 V44 L98 52 Z" fill={color} />
      <Path d="M25 41 L17 24 H23 L33 41 L26 57 H20 Z" fill={body} />
      <TailRotor x={14} y={42} />
      <Path d="M112 40 L117 14 H127 L132 38 Z" fill={color} />
      {isTurbine && <Path d="M84 50 L96 53 V60 L83 56 Z" fill={metal} />}
      {isTurbine && <Path d="M94 42 Q100 29 118 29 H130 L140 38 Z" fill={shade} />}
      <Path
        d="M92 42 Q122 33 148 37 Q170 43 179 60 Q178 71 150 71 H114 Q92 65 92 42 Z"
        fill={color}
      />
      <Path d="M97 55 Q130 62 177 62 L174 66 Q128 67 100 60 Z" fill={body} stroke="none" />
      <Path
        d="M151 40.5 Q168 46 175 58 H157 Z M134 40 H147 L153 57 H136 Z"
        fill={glass}
        strokeWidth={1}
      />
      {hasRearWindow && <Path d="M116 42 L130 40 L132 56 L119 54 Z" fill={glass} strokeWidth={1} />}
    </G>
  );
}

export function ShroudedTailHelicopter({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Skids />
      <MainRotor x={126} y={17} />
      <Path d="M108 43 L42 47 V55 L108 58 Z" fill={body} />
      <Path d="M22 46 L20 22 H28 L40 41 Q50 46 47 57 Q43 67 28 66 Q18 61 22 46 Z" fill={color} />
      <Circle cx={34} cy={53} r={7.5} fill={shade} />
      <Path d="M34 46 V60 M28 49.5 L40 56.5 M28 56.5 L40 49.5" strokeWidth={1} />
      <Path
        d="M98 44 Q112 38 118 27 H133 Q136 32 146 34 Q169 42 173 59 Q171 72 144 72 Q110 72 98 57 Z"
        fill={color}
      />
      <Path
        d="M147 37 Q166 44 170 59 Q160 62 153 59 Z M128 38 L143 37 L149 58 Q136 58 130 52 Z"
        fill={glass}
        strokeWidth={1}
      />
    </G>
  );
}

export function LongNoseHelicopter({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Skids />
      <MainRotor x={122} y={15} />
      <Path d="M94 45 L14 44 V48 L92 56 Z" fill={color} />
      <Path d="M22 45 L13 23 H20 L32 45 L23 63 H17 Z" fill={body} />
      <TailRotor x={14} y={46} />
      <Ellipse cx={54} cy={48} rx={8} ry={1.8} fill={shade} />
      <Path d="M98 34 L95 26 H102 L105 33 Z" fill={metal} />
      <Path d="M82 45 Q88 31 108 30 H128 Q138 31 143 42 Z" fill={body} />
      <Path
        d="M84 44 L146 40 Q160 42 170 54 Q186 58 188 63 Q184 71 154 71 H114 Q96 66 84 55 Z"
        fill={color}
      />
      <Path d="M92 56 Q130 60 168 59 L168 63 Q128 65 98 60 Z" fill={body} stroke="none" />
      <Path
        d="M149 43 Q159 45 166 55 H153 Z M133 44 H145 L149 55 H134 Z M114 45 H129 L130 55 H116 Z M172 60 Q181 60 184 64 Q180 67 172 67 Z"
        fill={glass}
        strokeWidth={1}
      />
    </G>
  );
}
