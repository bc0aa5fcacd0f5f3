import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { createRange } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import type { Landmark } from '@/content/flight-schema';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { createSeededRandom, pickInteger, type RandomSource } from '@/utils/random';

import { locatePoint, SCENE_HEIGHT, type SceneLayout } from './scene-layout';
import { Barn, createCirclePath, createRectanglePath, WaterTower } from './scenery-parts';

const CROP_COLORS = [paint.grassLight, paint.field, paint.grass, paint.grassLight, paint.grassDark];
const PLOT_HEIGHT = 54;

/** One path per crop keeps a list of thumbnails cheap to draw. */
function createFarmland(random: RandomSource, width: number): { crops: string[]; furrows: string } {
  const crops = CROP_COLORS.map(() => '');
  let furrows = '';
  for (const y of createRange(-20, SCENE_HEIGHT + 20, PLOT_HEIGHT)) {
    for (let x = -pickInteger(random, 20, 60); x < width + 20;) {
      const plotWidth = pickInteger(random, 48, 104);
      crops[pickInteger(random, 0, crops.length - 1)] += createRectanglePath(
        x,
        y,
        plotWidth - 3,
        PLOT_HEIGHT - 3,
      );
      if (random() < 0.35) {
        furrows += createRange(y + 7, y + 46, 7.5)
          .map((rowY) => `M${x + 5} ${rowY}h${plotWidth - 13}`)
          .join('');
      }
      x += plotWidth;
    }
  }
  return { crops, furrows };
}

function Countryside({ seed, width }: { seed: string; width: number }): ReactElement {
  const random = createSeededRandom(seed);
  const { crops, furrows } = createFarmland(random, width);
  const riverY = random() < 0.5 ? 20 : SCENE_HEIGHT - 18;
  const river = `M-30 ${riverY}q40-26 80 0${'t80 0'.repeat(Math.ceil(width / 80))}`;
  const trees = createRange(0, width, 34).flatMap((x) => {
    const y = pickInteger(random, 0, SCENE_HEIGHT);
    return createRange(0, pickInteger(random, 1, 3), 1).map((index) => ({
      x: x + index * 6,
      y: y + pickInteger(random, -4, 4),
    }));
  });
  return (
    <G>
      <Rect width={width} height={SCENE_HEIGHT} fill={paint.grass} />
      <G transform="skewY(-1)" opacity={0.75}>
        {crops.map(
          (path, index) => path && <Path key={index} d={path} fill={CROP_COLORS[index]} />,
        )}
        {furrows ? (
          <Path d={furrows} stroke={paint.tree} strokeOpacity={0.18} strokeWidth={2} />
        ) : null}
      </G>
      <Path d={trees.map((tree) => createCirclePath(tree, 5)).join('')} fill={paint.tree} />
      <Path
        d={trees.map(({ x, y }) => createCirclePath({ x: x - 1, y: y - 1 }, 3)).join('')}
        fill={paint.grassDark}
      />
      <Path d={river} stroke={paint.grassDark} strokeWidth={13} fill="none" />
      <Path d={river} stroke={paint.water} strokeWidth={8} fill="none" />
      <Barn x={26} y={SCENE_HEIGHT - riverY + 8} scale={0.85} />
    </G>
  );
}

function Apron({ width }: { width: number }): ReactElement {
  const joints = createRange(30, width, 50)
    .map((x) => `M${x} 22V248`)
    .join('');
  return (
    <G>
      <Rect width={width} height={SCENE_HEIGHT} fill={paint.grass} />
      <Rect x={14} y={22} width={width - 28} height={226} rx={14} fill={paint.concrete} />
      <Path
        d={`${joints}M14 78H346M14 135H346M14 192H346`}
        stroke={paint.metal}
        strokeOpacity={0.2}
      />
    </G>
  );
}

/** Centred on the origin, and used from west to east. */
function Runway({ length, width }: { length: number; width: number }): ReactElement {
  const thresholdBars = [-0.36, -0.18, 0.18, 0.36]
    .map(
      (offset) =>
        `M${3 - length / 2} ${offset * width}h${width * 0.4}M${length / 2 - 3} ${offset * width}h${-width * 0.4}`,
    )
    .join('');
  return (
    <G>
      <Rect
        x={-length / 2 - 10}
        y={-width / 2 - 10}
        width={length + 20}
        height={width + 20}
        rx={8}
        fill={paint.grassLight}
      />
      <Rect x={-length / 2} y={-width / 2} width={length} height={width} fill={paint.asphalt} />
      <Path d={thresholdBars} stroke={paint.white} strokeWidth={width / 11} />
      <Path
        d={`M${width - length / 2} 0H${length / 2 - width}`}
        stroke={paint.white}
        strokeWidth={Math.max(1, width / 26)}
        strokeDasharray={[width / 2, width / 3]}
      />
    </G>
  );
}

/** Centred on the origin. */
function LandmarkShape({
  landmark,
  layout,
}: {
  landmark: Landmark;
  layout: SceneLayout;
}): ReactElement {
  const length = landmark.lengthFt * layout.xScale;
  const width = landmark.widthFt * layout.yScale;
  const bounds = { x: -length / 2, y: -width / 2, width: length, height: width, rx: 3 };
  const road = `M${-layout.width} 0H${layout.width}`;
  switch (landmark.kind) {
    case 'runway':
      return <Runway length={length} width={width} />;
    case 'field':
      return <Rect {...bounds} fill={paint.sun} stroke={paint.ground} strokeWidth={3} />;
    case 'turf':
      return <Rect {...bounds} fill={paint.chartLand} stroke={paint.tree} strokeWidth={2} />;
    case 'road':
      return (
        <G>
          <Path d={road} stroke={paint.asphalt} strokeWidth={12} />
          <Path d={road} stroke={paint.taxiwayYellow} strokeWidth={1.2} strokeDasharray={[7, 6]} />
        </G>
      );
    case 'helipad':
      return (
        <G>
          <Circle r={length / 2} fill={paint.storm} stroke={paint.taxiwayYellow} strokeWidth={3} />
          <SvgLabel size={length / 2}>H</SvgLabel>
        </G>
      );
    case 'tower':
      return (
        <G>
          <Circle r={15} fill={paint.white} opacity={0.55} />
          <WaterTower x={0} y={5} />
        </G>
      );
    case 'trees':
      return <Circle r={8} fill={paint.tree} />;
    case 'marker':
      return <Path d="M0-8V8" stroke={paint.yellow} strokeWidth={4} strokeLinecap="round" />;
  }
}

export function TopScenery({ layout, seed }: { layout: SceneLayout; seed: string }): ReactElement {
  return (
    <G>
      {layout.scene.widthFt ? (
        <Apron width={layout.width} />
      ) : (
        <Countryside seed={seed} width={layout.width} />
      )}
      {layout.scene.landmarks.map((landmark, index) => {
        const { x, y } = locatePoint(layout, landmark.xFt, landmark.yFt, 0);
        return (
          <G key={index} transform={`translate(${x} ${y})`}>
            <LandmarkShape landmark={landmark} layout={layout} />
          </G>
        );
      })}
    </G>
  );
}
