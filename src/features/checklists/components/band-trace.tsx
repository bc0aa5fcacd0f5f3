import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';
import { fontFamilies } from '@/theme/typography';

import type { TraceSample } from '../cockpit/use-flight';
import { isInRange } from '../rules/band-monitor';

const HEIGHT = 150;
const AXIS_WIDTH = 32;
const AXIS_HEIGHT = 20;
const MARGIN_RATIO = 0.15;

/** The samples outside the band, as unbroken runs. */
function listExcursions(samples: readonly TraceSample[]): TraceSample[][] {
  const excursions: TraceSample[][] = [[]];
  for (const sample of samples) {
    if (isInRange(sample.value, sample.band)) excursions.push([]);
    else excursions[excursions.length - 1]?.push(sample);
  }
  return excursions.filter((excursion) => excursion.length > 1);
}

export function BandTrace({
  label,
  samples,
}: {
  label: string;
  samples: readonly TraceSample[];
}): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const values = samples.flatMap(({ value, band }) => [value, ...band]);
  const margin = (Math.max(...values) - Math.min(...values)) * MARGIN_RATIO;
  const minimum = Math.min(...values) - margin;
  const maximum = Math.max(...values) + margin;
  const startSec = samples[0]?.elapsedSec ?? 0;
  const endSec = samples[samples.length - 1]?.elapsedSec ?? 0;

  const computeY = (value: number): number =>
    ((maximum - value) / (maximum - minimum)) * (HEIGHT - AXIS_HEIGHT);
  const formatPoints = (
    points: readonly TraceSample[],
    getValue: (sample: TraceSample) => number,
  ): string =>
    points
      .map(
        (sample) =>
          `${AXIS_WIDTH + ((sample.elapsedSec - startSec) / (endSec - startSec)) * (width - AXIS_WIDTH - 2)},${computeY(getValue(sample))}`,
      )
      .join(' ');
  const textProps = { fill: colors.muted, fontFamily: fontFamilies.bold, fontSize: 12 };
  const lineProps = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polygon
            points={`${formatPoints(samples, ({ band }) => band[1])} ${formatPoints([...samples].reverse(), ({ band }) => band[0])}`}
            fill={colors.success.tint}
            stroke={colors.success.fill}
            strokeDasharray="4 4"
          />
          <Polyline
            points={formatPoints(samples, ({ value }) => value)}
            stroke={colors.primary.fill}
            {...lineProps}
          />
          {listExcursions(samples).map((excursion, index) => (
            <Polyline
              key={index}
              points={formatPoints(excursion, ({ value }) => value)}
              stroke={colors.danger.fill}
              {...lineProps}
              strokeWidth={3.5}
            />
          ))}
          {samples[0]?.band.map((limit) => (
            <SvgText
              key={limit}
              x={AXIS_WIDTH - 6}
              y={computeY(limit) + 4}
              textAnchor="end"
              {...textProps}
            >
              {limit}
            </SvgText>
          ))}
          <Line
            x1={AXIS_WIDTH}
            x2={width}
            y1={HEIGHT - AXIS_HEIGHT}
            y2={HEIGHT - AXIS_HEIGHT}
            stroke={colors.border}
            strokeWidth={2}
          />
          <SvgText
            x={AXIS_WIDTH}
            y={HEIGHT - 3}
            {...textProps}
          >{`${Math.round(startSec)} s`}</SvgText>
          <SvgText
            x={width}
            y={HEIGHT - 3}
            textAnchor="end"
            {...textProps}
          >{`${Math.round(endSec)} s`}</SvgText>
        </Svg>
      )}
    </View>
  );
}
