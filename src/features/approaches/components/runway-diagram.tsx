import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { LOCAL_ORIGIN } from '@/aviation';
import { MapTrack } from '@/components/local-map/map-canvas';
import { fitViewport } from '@/components/local-map/viewport';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { listRunwayLines, type AirportSite } from '../airport-data';

const SIZE = 104;

/** The airport's real runway layout. */
export function RunwayDiagram({
  site,
  size = SIZE,
}: {
  site: AirportSite;
  size?: number;
}): ReactElement {
  const lines = listRunwayLines(site);
  const viewport = fitViewport(
    [LOCAL_ORIGIN, ...lines.flat()],
    { width: SIZE, height: SIZE },
    { margin: 24, minSpanNm: 0.2 },
  );
  const width = lines.length > 1 ? 4 : 9;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Circle
        cx={SIZE / 2}
        cy={SIZE / 2}
        r={SIZE / 2 - 5}
        fill={paint.grassLight}
        stroke={paint.white}
        strokeWidth={3}
      />
      {lines.map((points, index) => (
        <G key={index}>
          <MapTrack viewport={viewport} points={points} color={paint.asphalt} width={width} />
          <MapTrack
            viewport={viewport}
            points={points}
            color={paint.white}
            width={width / 6}
            isDashed
          />
        </G>
      ))}
    </Svg>
  );
}
