import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createRange } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { formatInteger } from '@/utils/format';

import type { Conditions } from '../conditions';

const WIDTH = 340;
const HEIGHT = 170;
const GROUND_Y = 142;
const CLOUD_PATH = 'M-26 9a9 9 0 0 1 3-17a15 15 0 0 1 28-3a11 11 0 0 1 18 20z';
const CLOUD_XS_BY_COVER: Partial<Record<string, number[]>> = {
  FEW: [150],
  SCT: [40, 120, 200],
  BKN: [20, 58, 128, 166, 204],
  OVC: createRange(10, 350, 34),
};
const PRECIPITATION_CODES = ['RA', 'DZ', 'SN', 'SG', 'PL', 'GR', 'GS', 'UP'];

/** A 15 kt wind extends a windsock fully. */
function Windsock({ speedKt }: { speedKt: number }): ReactElement {
  return (
    <G transform={`translate(42 ${GROUND_Y - 26})`}>
      <Path d="M0 0V32" stroke={paint.ink} strokeWidth={2.5} strokeLinecap="round" />
      <G transform={`rotate(${75 * (1 - Math.min(1, speedKt / 15))})`}>
        <Path d="M1-6L32-2.5V2.5L1 6z" fill={paint.orange} />
        <Path d="M11-5L21-3.8V3.8L11 5z" fill={paint.white} />
      </G>
    </G>
  );
}

/** The reported sky. Layers are evenly spaced in order of height, so that each label is legible. */
export function SkyDrawing({ conditions }: { conditions: Conditions }): ReactElement {
  const { clouds, weather, wind, visibility, ceilingFt, verticalVisibilityFt } = conditions;
  const layers = clouds.filter(({ height }) => height !== undefined).slice(0, 3);
  const hasCeiling = ceilingFt !== undefined && ceilingFt !== Infinity;
  const hasPrecipitation = weather.some(({ phenomenons }) =>
    phenomenons.some((code) => PRECIPITATION_CODES.includes(code)),
  );
  const hazeOpacity = Math.max(0, 0.75 * (1 - (visibility?.distanceSm ?? 10) / 6));
  return (
    <View
      aria-hidden
      style={{ aspectRatio: WIDTH / HEIGHT }}
      className="w-full overflow-hidden rounded-xl"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          width={WIDTH}
          height={HEIGHT}
          fill={hasCeiling && ceilingFt <= 3000 ? paint.cloudShade : paint.sky}
        />
        {ceilingFt === Infinity && <Circle cx={84} cy={38} r={20} fill={paint.sun} />}
        <Path
          d={`M0 ${GROUND_Y}l70-22 50 14 70-26 80 24 70-14V${HEIGHT}H0z`}
          fill={paint.mountain}
        />
        <Rect y={GROUND_Y} width={WIDTH} height={HEIGHT - GROUND_Y} fill={paint.grass} />
        <Path d="M96 150H310l14 13H82z" fill={paint.asphalt} />
        <Path d="M106 156.5H302" stroke={paint.white} strokeWidth={1.5} strokeDasharray="10 8" />
        {hasPrecipitation && (
          <Path
            d={createRange(20, 330, 22)
              .map((x) => `M${x} 104l-8 34`)
              .join('')}
            stroke={paint.blue}
            strokeWidth={1.5}
            strokeDasharray="7 6"
          />
        )}
        <Rect width={WIDTH} height={HEIGHT} fill={paint.white} opacity={hazeOpacity} />
        {layers.map(({ quantity, height = 0 }, index) => (
          <G key={index} transform={`translate(0 ${50 + 16 * layers.length - 36 * index})`}>
            {CLOUD_XS_BY_COVER[quantity]?.map((x) => (
              <Path key={x} d={CLOUD_PATH} transform={`translate(${x} 0)`} fill={paint.white} />
            ))}
            <Rect x={240} y={-11} width={92} height={22} rx={11} fill={paint.ink} />
            <SvgLabel x={286} size={12}>{`${quantity} ${formatInteger(height)}`}</SvgLabel>
          </G>
        ))}
        {verticalVisibilityFt !== undefined && (
          <SvgLabel x={WIDTH / 2} y={70} size={16} color={paint.ink}>
            Sky obscured
          </SvgLabel>
        )}
        {wind && <Windsock speedKt={wind.speedKt} />}
      </Svg>
    </View>
  );
}
