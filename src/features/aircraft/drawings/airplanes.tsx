import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Propeller, Wheel } from './airplane-parts';
import { DRAWING_COLORS } from './drawing-colors';

const { body, shade, glass } = DRAWING_COLORS;

interface AirplaneProps {
  color: string;
  hasFairings?: boolean;
}

export function HighWingAirplane({
  color,
  hasFairings,
  seatCount,
  hasAftStrut,
}: AirplaneProps & { seatCount: 2 | 4; hasAftStrut?: boolean }): ReactElement {
  const fairingColor = hasFairings ? color : undefined;
  const cabinRearX = seatCount === 4 ? 80 : 96;
  return (
    <G transform={seatCount === 2 ? 'translate(10 8.4) scale(0.9)' : undefined}>
      <Wheel x={168} mount={[165, 58]} fairingColor={fairingColor} />
      <Wheel x={118} mount={[124, 60]} fairingColor={fairingColor} />
      <Path d="M16 46 L6 13 H19 L41 37 L68 42 Z" fill={color} />
      <Path
        d={`M13 44 L${cabinRearX} 41 L${cabinRearX + 18} 30 H138 L152 41 L178 43 Q185 44 185 49 Q185 58 170 60 L142 64 H104 L13 50 Z`}
        fill={body}
      />
      <Path d="M30 47.5 L184 48 L183 53 L112 55 Z" fill={color} stroke="none" />
      <Path d="M137 32 L148 42 H137 Z M116 33 H133 V44 H116 Z" fill={glass} strokeWidth={1} />
      {!hasAftStrut && (
        <Path
          d={`M${cabinRearX + 8} 42 L${cabinRearX + 18} 34 H${seatCount === 4 ? 112 : 114} V44 Z`}
          fill={glass}
          strokeWidth={1}
        />
      )}
      <Path d={hasAftStrut ? 'M124 30 L108 61' : 'M131 30 L141 61'} strokeWidth={2.4} />
      <Path d="M97 30 Q120 21 137 23 Q145 26 140 31 Z" fill={shade} />
      <Ellipse cx={22} cy={46} rx={18} ry={2.6} fill={shade} />
      <Propeller x={185} y={49} color={color} />
    </G>
  );
}

export function LowWingAirplane({
  color,
  hasFairings,
  windowCount,
  isGearUp,
}: AirplaneProps & { windowCount: 2 | 3; isGearUp?: boolean }): ReactElement {
  const fairingColor = hasFairings ? color : undefined;
  return (
    <G>
      {!isGearUp && <Wheel x={170} mount={[168, 60]} fairingColor={fairingColor} />}
      {!isGearUp && <Wheel x={118} mount={[118, 62]} fairingColor={fairingColor} />}
      <Path d="M17 48 L8 16 H21 L43 41 L60 44 Z" fill={color} />
      <Path
        d="M12 47 L74 40 Q98 32 126 32 Q136 32 150 44 L178 46 Q185 47 185 52 Q184 61 168 63 L142 66 H92 L12 54 Z"
        fill={body}
      />
      <Path d="M34 50 L184 51 L183 55 L96 56 Z" fill={color} stroke="none" />
      <Path
        d="M134 36 Q140 39 146 46 H134 Z M114 36 H130 V46 H114 Z M95 38.5 L110 36 V46 H95 Z"
        fill={glass}
        strokeWidth={1}
      />
      {windowCount === 3 && <Path d="M79 43 L91 39.5 V46 H79 Z" fill={glass} strokeWidth={1} />}
      <Path d="M92 65 Q120 55 140 58 Q149 62 141 66 Q118 69 92 65 Z" fill={shade} />
      <Ellipse cx={20} cy={50} rx={16} ry={2.6} fill={shade} />
      <Propeller x={185} y={52} color={color} />
    </G>
  );
}

export function CompositeAirplane({
  color,
  isTwin,
}: {
  color: string;
  isTwin?: boolean;
}): ReactElement {
  const nose = isTwin ? 'Q186 48 195 57 Q186 65 150 65' : 'L178 46 Q185 47 185 52 Q184 62 150 65';
  const fairingColor = isTwin ? undefined : body;
  return (
    <G>
      <Wheel x={172} mount={[164, 61]} fairingColor={fairingColor} />
      <Wheel x={116} mount={[120, 62]} fairingColor={fairingColor} />
      <Path d="M16 52 L10 19 H24 L42 48 Z M18 54 L20 62 L44 55 Z" fill={color} />
      <Path
        d={`M14 49 Q62 49 84 41 Q104 30 126 31 Q143 32 156 44 ${nose} H112 Q84 57 14 55 Z`}
        fill={body}
      />
      <Path d="M40 51 Q90 51 176 50 L178 53 Q110 56 40 52.5 Z" fill={color} stroke="none" />
      <Path
        d="M120 34 Q140 33 152 46 L123 47 Z M96 41 Q105 35 115 34.5 L118 47 Q104 47 96 41 Z"
        fill={glass}
        strokeWidth={1}
      />
      <Path d="M100 63 Q124 55 140 57 Q148 61 140 65 Q120 67 100 63 Z" fill={shade} />
      {isTwin && <Path d="M108 57 Q130 47 156 49 Q162 50 162 55 Q161 63 146 65 Z" fill={body} />}
      <Path
        d={isTwin ? 'M103 62 L92 45 H98 L115 60 Z' : 'M101 62 L96 54 H100 L111 60 Z'}
        fill={color}
      />
      <Ellipse cx={18} cy={18} rx={15} ry={2.4} fill={shade} />
      <Propeller x={isTwin ? 162 : 185} y={isTwin ? 55 : 52} color={color} />
    </G>
  );
}
