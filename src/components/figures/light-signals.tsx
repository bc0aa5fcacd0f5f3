import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { SvgLabel } from '../svg-label';
import { Backdrop } from './diagram-parts';
import type { FigureProps } from './figure-props';

function Lamp({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <G fill={color}>
      <Circle cx={x} cy={y} r={13} opacity={0.22} />
      <Circle cx={x} cy={y} r={8} />
    </G>
  );
}

function NightRunway(): ReactElement {
  return (
    <G>
      <Backdrop color={paint.night} />
      <Rect y={46} width={320} height={174} fill={paint.black} />
      <Path
        d="M188 56h24l72 150H116z"
        fill={paint.asphalt}
        stroke={paint.concrete}
        strokeWidth={1.5}
      />
      <Path
        d="M200 166V62"
        stroke={paint.metalLight}
        strokeWidth={2.5}
        strokeDasharray="16 10 12 8 9 7"
      />
      <Path
        d="M134 200l10-24M154 200l7-24M174 200l4-24M226 200l-4-24M246 200l-7-24M266 200l-10-24"
        stroke={paint.metalLight}
        strokeWidth={7}
      />
    </G>
  );
}

/** A two-bar VASI (AIM 2-1-2). On the glide path, the far bar is red and the near bar white. */
export function Vasi({ position }: FigureProps<'vasi'>): ReactElement {
  const farColor = position === 'above' ? paint.white : paint.red;
  const nearColor = position === 'below' ? paint.red : paint.white;
  return (
    <G>
      <NightRunway />
      {[0, 27].map((offsetX) => (
        <G key={offsetX}>
          <Lamp x={92 + offsetX} y={104} color={farColor} />
          <Lamp x={76 + offsetX} y={146} color={nearColor} />
        </G>
      ))}
    </G>
  );
}

/** AIM 2-1-2. The red lights are those nearest the runway. */
export function Papi({ whiteLightCount }: FigureProps<'papi'>): ReactElement {
  return (
    <G>
      <NightRunway />
      {[0, 1, 2, 3].map((lampIndex) => (
        <Lamp
          key={lampIndex}
          x={36 + lampIndex * 30}
          y={124}
          color={lampIndex < whiteLightCount ? paint.white : paint.red}
        />
      ))}
    </G>
  );
}

const signalColors = {
  green: [paint.green, paint.green],
  red: [paint.red, paint.red],
  white: [paint.white, paint.white],
  'red-green': [paint.red, paint.green],
} as const;

/** The signal is drawn along a time axis: one bar when steady, separate pulses otherwise. */
export function LightGun({ color, flashing }: FigureProps<'light-gun'>): ReactElement {
  const [firstColor, secondColor] = signalColors[color];
  const isPulsed = flashing || color === 'red-green';
  return (
    <G>
      <Backdrop color={paint.night} />
      <Rect y={190} width={320} height={30} fill={paint.black} />
      <Path d="M44 190l4-84h30l4 84zM30 62h66v7H30zM62 40h2v22h-2z" fill={paint.storm} />
      <Path d="M32 69h62l-9 37H41z" fill={paint.puffinBody} stroke={paint.storm} strokeWidth={3} />
      <Path d="M78 87L320 34v106z" fill={firstColor} opacity={0.14} />
      <Lamp x={76} y={87} color={firstColor} />
      {isPulsed ? (
        [0, 1, 2, 3, 4].map((pulseIndex) => (
          <Lamp
            key={pulseIndex}
            x={132 + pulseIndex * 39}
            y={87}
            color={pulseIndex % 2 === 0 ? secondColor : firstColor}
          />
        ))
      ) : (
        <Path d="M128 87H292" stroke={firstColor} strokeWidth={16} strokeLinecap="round" />
      )}
      <Path
        d="M124 150H294l-8-5m8 5l-8 5"
        stroke={paint.panelLabel}
        strokeWidth={1.5}
        fill="none"
      />
      <SvgLabel x={209} y={166} color={paint.panelLabel}>
        Time
      </SvgLabel>
    </G>
  );
}
