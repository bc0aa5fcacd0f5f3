import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { computePolarPoint, createArcPath, createRange, createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { InstrumentCase, StaticLayer } from './instrument-case';
import { Needle } from './needle';
import { useScaledReading } from './use-scaled-reading';

export interface DialBand {
  from: number;
  to: number;
}

/** A range marking. When `from` equals `to`, it is a radial line. */
export interface DialArc extends DialBand {
  color: 'white' | 'green' | 'yellow' | 'red' | 'blue';
}

interface DialProps {
  /** Accessibility label. */
  label: string;
  size: number;
  value: AnimatedNumber;
  min: number;
  max: number;
  majorStep: number;
  minorStep?: number;
  /** Angles of `min` and `max`, clockwise from the top. */
  startDeg?: number;
  endDeg?: number;
  /** Angle of the needle's lower stop, when it can fall below `min`. */
  restDeg?: number;
  /** Printed above and below the hub. */
  title?: string;
  caption?: string;
  arcs?: readonly DialArc[];
  targetBand?: DialBand;
  formatLabel?: (value: number) => string;
}

export function Dial({
  label,
  size,
  value,
  min,
  max,
  majorStep,
  minorStep = majorStep / 2,
  startDeg = -135,
  endDeg = 135,
  restDeg = startDeg,
  title,
  caption,
  arcs = [],
  targetBand,
  formatLabel = String,
}: DialProps): ReactElement {
  const degreesPerUnit = (endDeg - startDeg) / (max - min);
  const computeAngle = (reading: number): number => startDeg + (reading - min) * degreesPerUnit;
  const needleDeg = useScaledReading(value, {
    factor: degreesPerUnit,
    offset: computeAngle(0),
    min: restDeg,
    max: endDeg,
  });
  const majorValues = createRange(min, max, majorStep);

  return (
    <InstrumentCase label={label} size={size}>
      <StaticLayer>
        {targetBand && (
          <Path
            d={createArcPath(computeAngle(targetBand.from), computeAngle(targetBand.to), 52)}
            stroke={paint.highlight}
            strokeOpacity={0.4}
            strokeWidth={84}
            fill="none"
          />
        )}
        {arcs
          .filter(({ from, to }) => from !== to)
          .map(({ from, to, color }) => (
            <Path
              key={`${color}-${from}`}
              d={createArcPath(computeAngle(from), computeAngle(to), color === 'white' ? 82 : 89)}
              stroke={paint[color]}
              strokeWidth={color === 'white' ? 4 : 8}
              fill="none"
            />
          ))}
        <Path
          d={createTickPath(createRange(min, max, minorStep).map(computeAngle), 85, 94)}
          stroke={paint.white}
          strokeWidth={1.3}
        />
        <Path
          d={createTickPath(majorValues.map(computeAngle), 78, 94)}
          stroke={paint.white}
          strokeWidth={2.2}
        />
        {arcs
          .filter(({ from, to }) => from === to)
          .map(({ from, color }) => (
            <Path
              key={`${color}-${from}`}
              d={createTickPath([computeAngle(from)], 77, 94)}
              stroke={paint[color]}
              strokeWidth={4.5}
            />
          ))}
        {majorValues.map((majorValue) => (
          <SvgLabel key={majorValue} {...computePolarPoint(computeAngle(majorValue), 62)} size={16}>
            {formatLabel(majorValue)}
          </SvgLabel>
        ))}
        <SvgLabel y={-24} size={10} color={paint.concrete}>
          {title}
        </SvgLabel>
        <SvgLabel y={26} size={10} color={paint.concrete}>
          {caption}
        </SvgLabel>
      </StaticLayer>
      <Needle rotationDeg={needleDeg} />
    </InstrumentCase>
  );
}
