import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AircraftSymbol } from '@/components/aircraft-symbol';
import { DeferredContent } from '@/components/deferred-content';
import { MapSymbol } from '@/components/local-map/map-symbols';
import { createRange, createTickPath } from '@/components/svg-geometry';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';
import { tintClasses } from '@/theme/tone-classes';

import { TRAINERS, type TrainerId } from '../catalog';

/** Drawn in 140 by 72 units. Strokes inherit the trainer's colour. */
const DRAWINGS: Record<TrainerId, ReactElement> = {
  hold: (
    <>
      <Rect x={22} y={18} width={96} height={38} rx={19} />
      <MapSymbol x={98} y={56} kind="intersection" />
      <AircraftSymbol x={62} y={18} headingDeg={270} scale={0.85} />
    </>
  ),
  vor: (
    <>
      <G transform="translate(48 36)">
        <Circle r={28} strokeWidth={2} />
        <Path d={createTickPath(createRange(0, 330, 30), 22, 28)} strokeWidth={2} />
        <Path d="M0 0L82-18" />
      </G>
      <MapSymbol x={48} y={36} kind="station" />
      <AircraftSymbol x={106} y={23} headingDeg={258} scale={0.85} />
    </>
  ),
  arc: (
    <>
      <Path d="M70 62L26 38M70 62l44-24" strokeWidth={1.5} strokeDasharray="3 4" />
      <Path d="M26 38a50 50 0 0 1 88 0" />
      <MapSymbol x={70} y={60} kind="station" />
      <AircraftSymbol x={88} y={16} headingDeg={110} scale={0.85} />
    </>
  ),
  gps: (
    <>
      <Path d="M22 14v44M22 36h80" />
      <Rect x={104} y={31} width={28} height={10} rx={2} fill={paint.asphalt} strokeWidth={0} />
      <Path d="M108 36h20" stroke={paint.white} strokeWidth={1} strokeDasharray="3 3" />
      <MapSymbol x={22} y={14} kind="waypoint" />
      <MapSymbol x={22} y={58} kind="waypoint" />
      <MapSymbol x={84} y={36} kind="finalFix" />
      <AircraftSymbol x={52} y={36} headingDeg={90} scale={0.85} />
    </>
  ),
  readbacks: (
    <>
      <Path d="M27 66l2-32h10l2 32z" fill={paint.concrete} strokeWidth={0} />
      <Path d="M18 18h32l-5 17H23z" fill={paint.sky} stroke={paint.asphalt} strokeWidth={2} />
      <Path d="M16 17h36M34 16V7" stroke={paint.asphalt} />
      <Path d="M60 22q5 9 0 18M70 17q8 14 0 28M80 12q11 19 0 38" />
      <AircraftSymbol x={113} y={38} headingDeg={35} />
    </>
  ),
};

export function TrainerDrawing({
  trainerId,
  height = 72,
}: {
  trainerId: TrainerId;
  height?: number;
}): ReactElement {
  const { tone } = TRAINERS[trainerId];
  const { fill } = useThemeColors()[tone];
  return (
    <View className={`overflow-hidden rounded-button ${tintClasses[tone]}`}>
      <Svg width="100%" height={height} viewBox="0 0 140 72">
        <G stroke={fill} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <DeferredContent>{DRAWINGS[trainerId]}</DeferredContent>
        </G>
      </Svg>
    </View>
  );
}
