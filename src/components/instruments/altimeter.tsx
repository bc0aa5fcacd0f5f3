import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { computePolarPoint, createRange, createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { InstrumentCase, StaticLayer } from './instrument-case';
import { Needle } from './needle';
import { useScaledReading } from './use-scaled-reading';

interface AltimeterProps {
  size: number;
  altitudeFt: AnimatedNumber;
  settingInHg?: number;
}

/** A three-pointer altimeter (PHAK chapter 8). */
export const Altimeter = memo(function Altimeter({
  size,
  altitudeFt,
  settingInHg = 29.92,
}: AltimeterProps): ReactElement {
  const hundredsDeg = useScaledReading(altitudeFt, { factor: 360 / 1000 });
  const thousandsDeg = useScaledReading(altitudeFt, { factor: 360 / 10_000 });
  const tenThousandsDeg = useScaledReading(altitudeFt, { factor: 360 / 100_000 });
  return (
    <InstrumentCase label="Altimeter" size={size}>
      <StaticLayer>
        <Path
          d={createTickPath(createRange(0, 359, 7.2), 86, 94)}
          stroke={paint.white}
          strokeWidth={1.3}
        />
        <Path
          d={createTickPath(createRange(0, 359, 36), 79, 94)}
          stroke={paint.white}
          strokeWidth={2.6}
        />
        {createRange(0, 9, 1).map((digit) => (
          <SvgLabel key={digit} {...computePolarPoint(digit * 36, 66)} size={20}>
            {digit}
          </SvgLabel>
        ))}
        <Rect x={39} y={-9} width={42} height={18} rx={3} fill={paint.panel} stroke={paint.metal} />
        <SvgLabel x={60} size={12}>
          {settingInHg.toFixed(2)}
        </SvgLabel>
      </StaticLayer>
      <Needle rotationDeg={tenThousandsDeg} path="M-1.5 0V-78L-8-92H8L1.5-78V0z" />
      <Needle rotationDeg={thousandsDeg} path="M0-52L9-30 4 10h-8L-9-30z" />
      <Needle rotationDeg={hundredsDeg} path="M0-85L3.5-72V16h-7V-72z" />
    </InstrumentCase>
  );
});
