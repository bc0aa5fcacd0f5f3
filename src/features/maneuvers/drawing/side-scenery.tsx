import { type ReactElement, useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { createRange } from '@/components/svg-geometry';
import type { Landmark } from '@/content/flight-schema';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { createSeededRandom, pickInteger } from '@/utils/random';

import { GROUND_Y, locatePoint, SCENE_HEIGHT, type SceneLayout } from './scene-layout';
import { Barn, Cloud, createPinePath, WaterTower } from './scenery-parts';

const HORIZON_Y = { side: 196, aloft: 236 };

interface SceneryProps {
  layout: SceneLayout;
  seed: string;
}

function getHorizonY({ scene }: SceneLayout): number {
  return scene.view === 'aloft' ? HORIZON_Y.aloft : HORIZON_Y.side;
}

/** The sky and the mountains, which scroll more slowly than the ground. */
export function SideBackdrop({
  layout,
  seed,
  width,
}: SceneryProps & { width: number }): ReactElement {
  const gradientId = useId();
  const random = createSeededRandom(`${seed}-backdrop`);
  const horizonY = getHorizonY(layout);
  const maxPeakHeight = layout.scene.view === 'aloft' ? 26 : 62;
  const peaks = createRange(-20, width + 60, 38).map((x, index) => {
    const height = maxPeakHeight * (index % 2 ? 0.55 + random() * 0.45 : 0.2 + random() * 0.2);
    return `L${x + pickInteger(random, -9, 9)} ${Math.round(horizonY - height)}`;
  });
  const hills = `M-40 ${horizonY - 5}q50 ${-maxPeakHeight / 3} 100 0${'t100 0'.repeat(Math.ceil(width / 100))}`;
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={paint.sky} />
          <Stop offset="0.8" stopColor={paint.skyPale} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
      {createRange(30, width, 135).map((x) => (
        <Cloud
          key={x}
          x={x + pickInteger(random, 0, 60)}
          y={pickInteger(random, 34, horizonY - 85)}
          scale={0.6 + random() * 0.6}
          opacity={0.6}
        />
      ))}
      <Path
        d={`M-30 ${SCENE_HEIGHT}${peaks.join('')}V${SCENE_HEIGHT}Z`}
        fill={paint.mountain}
        opacity={0.8}
      />
      <Path d={`${hills}V${SCENE_HEIGHT}H-40Z`} fill={paint.grassLight} />
    </G>
  );
}

/** Stands on the origin. */
function LandmarkShape({
  landmark,
  layout,
}: {
  landmark: Landmark;
  layout: SceneLayout;
}): ReactElement {
  const length = landmark.lengthFt * layout.xScale;
  const strip = `M${8 - length / 2}-13H${length / 2 - 8}l8 28H${-length / 2}Z`;
  const treeHeight = landmark.heightFt * layout.altitudeScale;
  switch (landmark.kind) {
    case 'runway':
    case 'road':
      return (
        <G>
          <Path d={strip} fill={paint.storm} />
          <Path
            d={[-9, -3, 4, 11].map((y) => `M${9 - y / 3.5 - length / 2} ${y}h18`).join('')}
            stroke={paint.white}
            strokeWidth={2.5}
          />
          <Path
            d={`M${44 - length / 2} 1H${length / 2 - 14}`}
            stroke={paint.white}
            strokeWidth={1.6}
            strokeDasharray={[18, 14]}
          />
        </G>
      );
    case 'turf':
    case 'field':
      return (
        <G>
          <Path d={strip} fill={paint.grassLight} />
          <Path
            d={createRange(12 - length / 2, length / 2 - 8, 44)
              .map((x) => `M${x}-12l3-7 3 7ZM${x - 6} 17l4-9 4 9Z`)
              .join('')}
            fill={paint.orange}
          />
        </G>
      );
    case 'helipad':
      return (
        <G>
          <Ellipse
            rx={length / 2}
            ry={13}
            fill={paint.storm}
            stroke={paint.taxiwayYellow}
            strokeWidth={2}
          />
          <Path d="M-10-5l-3 11M10-5l3 11M-11 0h22" stroke={paint.white} strokeWidth={2.5} />
        </G>
      );
    case 'trees':
      return (
        <G>
          <Path
            d={[-0.3, 0.3]
              .map((x) => createPinePath({ x: x * treeHeight, y: -3 }, treeHeight * 0.75))
              .join('')}
            fill={paint.grassDark}
          />
          <Path d={createPinePath({ x: 0, y: 4 }, treeHeight + 4)} fill={paint.tree} />
        </G>
      );
    case 'tower':
      return <WaterTower x={0} y={0} />;
    case 'marker':
      return <Path d="M1-12L-1 14" stroke={paint.yellow} strokeWidth={5} />;
  }
}

/** The ground, with what stands on it. */
export function SideScenery({ layout, seed }: SceneryProps): ReactElement {
  const { scene, width } = layout;
  const random = createSeededRandom(seed);
  const horizonY = getHorizonY(layout);
  const isAloft = scene.view === 'aloft';
  const distanceScale = isAloft ? 0.5 : 1;
  const pines = createRange(0, width, 15)
    .filter(() => random() < 0.45)
    .map((x) =>
      createPinePath({ x, y: horizonY + 3 }, pickInteger(random, 12, 22) * distanceScale),
    );
  const plots = createRange(-30, width, 120).map((x) => {
    const plotWidth = pickInteger(random, 50, 95);
    return `M${x} ${pickInteger(random, 246, 254)}h${plotWidth}l-16 12h${-plotWidth}Z`;
  });
  return (
    <G>
      <Rect y={horizonY} width={width} height={SCENE_HEIGHT - horizonY} fill={paint.grass} />
      <Path d={plots.join('')} fill={paint.field} opacity={0.7} />
      <Path d={pines.join('')} fill={paint.grassDark} />
      {createRange(pickInteger(random, 30, 300), width, 430).map((x) => (
        <Barn key={x} x={x} y={horizonY + 6} scale={distanceScale} />
      ))}
      {isAloft &&
        createRange(60, width, 250).map((x) => (
          <Cloud
            key={x}
            x={x + pickInteger(random, 0, 40)}
            y={pickInteger(random, 190, 222)}
            scale={0.9 + random() * 0.5}
          />
        ))}
      {scene.slopeDeg > 0 && (
        <G transform={`translate(${layout.origin.x} ${GROUND_Y}) rotate(${-scene.slopeDeg})`}>
          <Rect x={-width} width={2 * width} height={90} fill={paint.ground} />
          <Rect x={-width} width={2 * width} height={12} fill={paint.tree} />
          <Circle cx={-110} cy={24} r={4} fill={paint.field} />
          <Circle cx={96} cy={34} r={6} fill={paint.field} />
        </G>
      )}
      {scene.landmarks.map((landmark, index) => (
        <G
          key={index}
          transform={`translate(${locatePoint(layout, landmark.xFt, 0, 0).x} ${isAloft ? SCENE_HEIGHT - 8 : GROUND_Y})`}
        >
          <LandmarkShape landmark={landmark} layout={layout} />
        </G>
      ))}
    </G>
  );
}
