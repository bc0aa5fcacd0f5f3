import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ColorIcon, parseColorIconName } from '@/components/color-icon';
import { createRange } from '@/components/svg-geometry';
import type { Scenario, Situation } from '@/content/scenario-schema';
import { AircraftDrawing, Cloud } from '@/features/maneuvers';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { Terrain } from './terrain';

const WIDTH = 360;
const HEIGHT = 180;
export const DRAWING_ASPECT_RATIO = WIDTH / HEIGHT;
/** The sky takes its evening colours this long before sunset, and is dark this long after it. */
const DUSK_DURATION_MIN = 45;

const CLOUD_DECK_COLORS: Partial<Record<Situation['sky'], string>> = {
  overcast: paint.cloudShade,
  snow: paint.cloudShade,
  fog: paint.cloudShade,
  rain: paint.storm,
  storm: paint.metal,
};

function getSkyColors({ sky, daylightMin }: Situation): [top: string, bottom: string] {
  if (daylightMin <= -DUSK_DURATION_MIN) return [paint.night, paint.puffinBody];
  if (daylightMin <= DUSK_DURATION_MIN) return [paint.violet, paint.sun];
  return CLOUD_DECK_COLORS[sky] ? [paint.mountain, paint.cloud] : [paint.sky, paint.skyPale];
}

function createPrecipitationPath(stroke: string): string {
  return createRange(0, 44, 1)
    .map((index) => `M${(index * 67) % WIDTH} ${44 + ((index * 41) % 120)}${stroke}`)
    .join('');
}

function Weather({ sky }: Pick<Situation, 'sky'>): ReactElement {
  const deckColor = CLOUD_DECK_COLORS[sky];
  return (
    <G>
      {sky === 'storm' && <Path d="M300 36l-18 42h14l-12 40 34-52h-16l16-30Z" fill={paint.sun} />}
      {deckColor &&
        createRange(0, WIDTH, 60).map((x, index) => (
          <Cloud key={x} x={x} y={index % 2 ? 26 : 12} scale={1.9} color={deckColor} opacity={1} />
        ))}
      {sky === 'scattered' &&
        [60, 250, 330].map((x, index) => <Cloud key={x} x={x} y={index % 2 ? 30 : 58} />)}
      {(sky === 'rain' || sky === 'storm') && (
        <Path
          d={createPrecipitationPath('l-4 11')}
          stroke={paint.skyDeep}
          strokeWidth={1.5}
          opacity={0.5}
        />
      )}
      {sky === 'snow' && (
        <Path
          d={createPrecipitationPath('h0.1')}
          stroke={paint.white}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
      {sky === 'fog' && <Path d={`M0 0H${WIDTH}V${HEIGHT}H0Z`} fill={paint.cloud} opacity={0.45} />}
      {sky === 'fog' && (
        <Path
          d="M-10 108H140M210 126H370M30 148H250"
          stroke={paint.white}
          strokeWidth={14}
          strokeLinecap="round"
          opacity={0.55}
        />
      )}
    </G>
  );
}

interface ScenarioDrawingProps {
  scenario: Scenario;
  situation: Situation;
}

/** The scenario's landscape, in the weather and the light of `situation`. */
export const ScenarioDrawing = memo(function ScenarioDrawing({
  scenario,
  situation,
}: ScenarioDrawingProps): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = getSkyColors(situation);
  const isNight = situation.daylightMin <= -DUSK_DURATION_MIN;
  const sunY = Math.abs(situation.daylightMin) < DUSK_DURATION_MIN ? 112 : 36;
  return (
    <View aria-hidden style={{ aspectRatio: DRAWING_ASPECT_RATIO }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="0.8" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        {!CLOUD_DECK_COLORS[situation.sky] && (
          <Circle
            cx={312}
            cy={sunY}
            r={isNight ? 11 : 17}
            fill={isNight ? paint.cloud : paint.sun}
          />
        )}
        <Terrain terrain={scenario.terrain} />
        {isNight && <Rect width={WIDTH} height={HEIGHT} fill={paint.night} opacity={0.45} />}
        <Weather sky={situation.sky} />
        <AircraftDrawing
          aircraft={scenario.aircraft}
          x={192}
          y={78}
          scale={4.4}
          bankDeg={scenario.aircraft === 'drone' ? 0 : 8}
          pitchDeg={scenario.aircraft === 'single' ? 3 : -3}
        />
      </Svg>
      <View className="absolute left-2 top-2 rounded-full bg-card p-2">
        <ColorIcon name={parseColorIconName(scenario.icon)} size={32} />
      </View>
    </View>
  );
});
