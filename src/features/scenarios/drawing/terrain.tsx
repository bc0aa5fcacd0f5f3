import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { createRange } from '@/components/svg-geometry';
import type { Scenario } from '@/content/scenario-schema';
import { Barn, createPinePath, WaterTower } from '@/features/maneuvers';
import { illustrationColors as paint } from '@/theme/illustration-colors';

const PEAKS = 'M-10 180V128L44 78l38 40 44-58 52 62 40-30 46-44 58 62 48-26V180Z';
const SNOWCAPS = 'M126 60l17 20-11-3-7 8-6-8-7 1ZM264 48l20 21-12-2-8 8-7-8-13 0Z';
const FAR_HILLS = 'M0 180V132q60-26 130-6t230-8V180Z';
const NEAR_HILLS = 'M0 180V156q90-22 180-4t180-6V180Z';
const BUILDING_HEIGHTS = [38, 62, 46, 80, 34, 56, 42, 70, 50, 88, 40, 60];

function createPinesPath(xs: number[], y: number, height: number): string {
  return xs.map((x, index) => createPinePath({ x, y }, height * (index % 2 ? 0.75 : 1))).join('');
}

function Skyline(): ReactElement {
  const windows = BUILDING_HEIGHTS.flatMap((height, index) =>
    createRange(172 - height, 156, 10).map((y) => `M${index * 30 + 7} ${y}h5m5 0h5`),
  );
  return (
    <G>
      {BUILDING_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={index * 30 + 1}
          y={164 - height}
          width={28}
          height={height}
          fill={index % 2 ? paint.storm : paint.mountain}
        />
      ))}
      <Path d={windows.join('')} stroke={paint.chartCity} strokeWidth={4} opacity={0.8} />
      <Rect y={164} width={360} height={16} fill={paint.grassDark} />
    </G>
  );
}

/** The lower part of a drawing of 360 by 180. */
export function Terrain({ terrain }: Pick<Scenario, 'terrain'>): ReactElement {
  switch (terrain) {
    case 'mountains':
    case 'snow':
      return (
        <G>
          <Path d={PEAKS} fill={paint.mountain} />
          <Path d={SNOWCAPS} fill={paint.white} />
          <Path d={NEAR_HILLS} fill={terrain === 'snow' ? paint.cloud : paint.grassDark} />
          <Path d={createPinesPath([22, 40, 60, 290, 312, 334], 168, 36)} fill={paint.tree} />
        </G>
      );
    case 'forest':
      return (
        <G>
          <Path d={FAR_HILLS} fill={paint.grassLight} />
          <Path d={createPinesPath(createRange(0, 360, 15), 156, 40)} fill={paint.grassDark} />
          <Path d={NEAR_HILLS} fill={paint.grass} />
          <Path d="M170 152q40 10-14 28h60q20-18-30-27Z" fill={paint.water} />
          <Path
            d={createPinesPath([14, 38, 62, 90, 270, 298, 322, 348], 182, 56)}
            fill={paint.tree}
          />
        </G>
      );
    case 'plains':
      return (
        <G>
          <Path d={FAR_HILLS} fill={paint.grassLight} />
          <Path d="M110 134h120l40 24H80Z" fill={paint.field} />
          <Path d={NEAR_HILLS} fill={paint.grass} />
          <Barn x={62} y={154} scale={1.6} />
          <WaterTower x={306} y={158} scale={1.3} />
        </G>
      );
    case 'desert':
      return (
        <G>
          <Path
            d="M0 180v-46l26-6 12-36h54l14 40 110 8 18-26h30l8-26h44l14 46 30 6v40Z"
            fill={paint.orangeDark}
            opacity={0.75}
          />
          <Path d={NEAR_HILLS} fill={paint.field} />
          <Path
            d="M58 172v-34m0 22h-10v-12m10 6h10v-12"
            stroke={paint.tree}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        </G>
      );
    case 'coast':
      return (
        <G>
          <Rect y={126} width={360} height={54} fill={paint.water} />
          <Path
            d="M24 144h26M90 160h34M30 170h20M140 138h20"
            stroke={paint.white}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path d="M160 180q40-30 90-32h110v32Z" fill={paint.field} />
          <Path d="M226 166l18-50h116v56Z" fill={paint.ground} />
          <Path d="M238 120q6-12 40-14h82v16Z" fill={paint.grass} />
          <Path d="M296 110l3-34h10l3 34Z" fill={paint.white} />
          <Path d="M297 92h14l1 8h-16ZM297 76l7-9 7 9Z" fill={paint.red} />
        </G>
      );
    case 'city':
      return <Skyline />;
    case 'airport':
      return (
        <G>
          <Path d={FAR_HILLS} fill={paint.grass} />
          <Path d="M166 134h28l66 46H100Z" fill={paint.asphalt} />
          <Path d="M180 137v43" stroke={paint.white} strokeWidth={2.5} strokeDasharray={[7, 6]} />
          <Path d="M290 152l3-46h12l3 46ZM30 156v-16q28-18 56 0v16Z" fill={paint.metalLight} />
          <Path d="M288 106l-4-14h30l-4 14ZM44 156v-13h28v13Z" fill={paint.puffinBody} />
        </G>
      );
  }
}
