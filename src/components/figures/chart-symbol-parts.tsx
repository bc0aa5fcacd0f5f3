import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { createRange } from '../svg-geometry';
import { SvgLabel } from '../svg-label';

interface LabelledProps {
  labels: string[];
  color: string;
}

export function LabelPair({
  labels,
  color,
  x = 0,
  y = 0,
  size = 18,
}: LabelledProps & { x?: number; y?: number; size?: number }): ReactElement {
  return (
    <G>
      {labels.map((label, lineIndex) => (
        <SvgLabel
          key={lineIndex}
          x={x}
          y={y + lineIndex * size * 1.25}
          size={Math.min(size, 440 / label.length)}
          color={color}
        >
          {label}
        </SvgLabel>
      ))}
    </G>
  );
}

/** Ceiling over floor. */
export function AltitudeLimits({ labels, color }: LabelledProps): ReactElement {
  return (
    <G>
      <LabelPair x={10} y={-20} size={32} labels={labels} color={color} />
      {labels.length > 1 && <Path d="M-24 0h68" stroke={color} strokeWidth={3} />}
    </G>
  );
}

/** An airport with hard-surfaced runways of 1,500 to 8,069 feet. */
export function AirportSymbol({ color, radius }: { color: string; radius: number }): ReactElement {
  return (
    <G transform={`scale(${radius / 34})`}>
      <Circle r={34} fill={color} />
      <Path d="M-14 24L14-24M-24-10L24 10" stroke={paint.chartLand} strokeWidth={8} />
    </G>
  );
}

export function LetteredCircle({
  letter,
  labels,
}: {
  letter: string;
  labels: string[];
}): ReactElement {
  return (
    <G>
      <Circle r={32} stroke={paint.chartMagenta} strokeWidth={5} fill="none" />
      <SvgLabel size={42} color={paint.chartMagenta}>
        {letter}
      </SvgLabel>
      <LabelPair y={56} labels={labels} color={paint.chartMagenta} />
    </G>
  );
}

/** A band with a hard outer edge that fades towards the side with the 700-foot floor. */
export function Vignette(): ReactElement {
  return (
    <G stroke={paint.chartMagenta} fill="none" opacity={0.8}>
      {createRange(3, 30, 3).map((bandWidth) => (
        <Circle
          key={bandWidth}
          r={98 - bandWidth / 2}
          strokeWidth={bandWidth}
          strokeOpacity={0.1}
        />
      ))}
    </G>
  );
}

/** Special use airspace: a boundary with hatching on its inner side. */
export function HatchedArea({ labels, color }: LabelledProps): ReactElement {
  const horizontalHatching = createRange(-114, 114, 6).map((x) => `M${x}-72v12M${x} 72v-12`);
  const verticalHatching = createRange(-54, 54, 6).map((y) => `M-120 ${y}h12M120 ${y}h-12`);
  return (
    <G>
      <Rect
        x={-120}
        y={-72}
        width={240}
        height={144}
        stroke={color}
        strokeWidth={2.5}
        fill="none"
      />
      <Path
        d={[...horizontalHatching, ...verticalHatching].join('')}
        stroke={color}
        strokeWidth={1.5}
      />
      <LabelPair y={labels.length > 1 ? -12 : 0} size={20} labels={labels} color={color} />
    </G>
  );
}

/** Thousands of feet in large digits and hundreds in one raised digit, inside a ticked quadrangle. */
export function MaximumElevation({ digits }: { digits: string }): ReactElement {
  const horizontalTicks = createRange(-160, 160, 16).map((x) => `M${x}-84v-6M${x} 84v-6`);
  const verticalTicks = createRange(-100, 108, 16).map((y) => `M-112 ${y}h-6M112 ${y}h-6`);
  return (
    <G>
      <Path
        d={[
          'M-160-84H160M-160 84H160M-112-110V110M112-110V110',
          ...horizontalTicks,
          ...verticalTicks,
        ].join('')}
        stroke={paint.ink}
      />
      <SvgLabel x={digits.length > 2 ? 24 : 8} size={68} anchor="end" color={paint.chartBlue}>
        {digits.slice(0, -1)}
      </SvgLabel>
      <SvgLabel
        x={digits.length > 2 ? 26 : 10}
        y={-14}
        size={42}
        anchor="start"
        color={paint.chartBlue}
      >
        {digits.slice(-1)}
      </SvgLabel>
    </G>
  );
}
