import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Wind } from '@/aviation';
import { formatWind } from '@/aviation';
import { MapCanvas, MapTrack } from '@/components/local-map/map-canvas';
import { MovingAircraft } from '@/components/local-map/moving-aircraft';
import { convertToPixels, type Viewport } from '@/components/local-map/viewport';
import { PanelText } from '@/components/panel-text';
import { useThemeColors } from '@/theme/theme-provider';

import { type Flight } from '@/aviation/simulated-flight';
import { useSmoothedValue } from '../flight/use-simulation';
import { chooseBadgeSide } from './choose-badge-side';

function WindBadge({ wind, side }: { wind: Wind; side: 'left' | 'right' }): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-label={`Wind ${formatWind(wind)}`}
      className={`absolute top-2 flex-row items-center gap-1 rounded-full bg-card py-0.5 pl-1 pr-2 ${side === 'left' ? 'left-2' : 'right-2'}`}
    >
      <Svg width={20} height={20} viewBox="-10 -10 20 20">
        <Path
          d="M0-7V7M-4 2l4 5 4-5"
          transform={`rotate(${wind.windDirectionDeg})`}
          stroke={colors.teal.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
      <PanelText color={colors.teal.text}>{formatWind(wind)}</PanelText>
    </View>
  );
}

interface FlightMapProps {
  viewport: Viewport;
  flight: Flight;
  /** SVG elements under the trail. */
  children: ReactNode;
}

export function FlightMap({ viewport, flight, children }: FlightMapProps): ReactElement {
  const colors = useThemeColors();
  const eastNm = useSmoothedValue(flight.position.eastNm);
  const northNm = useSmoothedValue(flight.position.northNm);
  const headingDeg = useSmoothedValue(flight.headingDeg);
  const pose = useDerivedValue(() => {
    const { x, y } = convertToPixels(viewport, { eastNm: eastNm.get(), northNm: northNm.get() });
    return { x, y, headingDeg: headingDeg.get() };
  });
  return (
    <View className="overflow-hidden">
      <MapCanvas label="Moving map" viewport={viewport}>
        {children}
        <MapTrack
          viewport={viewport}
          points={flight.trail}
          color={colors.streak.fill}
          width={2.5}
        />
      </MapCanvas>
      <WindBadge wind={flight.wind} side={chooseBadgeSide(viewport)} />
      <MovingAircraft pose={pose} />
    </View>
  );
}
