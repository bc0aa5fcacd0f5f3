import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { formatDecimal } from '@/aviation';
import { SvgLabel } from '@/components/svg-label';
import { illustrationColors as paint } from '@/theme/illustration-colors';

const CANVAS = { width: 320, height: 140 };
const START_X = 24;
const MAX_LENGTH = 272;
const RUNWAY_Y = 100;
const OBSTACLE_Y = 46;

interface RunwayDrawingProps {
  isTakeoff: boolean;
  runwayFt: number | undefined;
  groundRollFt: number | undefined;
  obstacleFt: number | undefined;
}

/** The distances are to scale, from the start of the runway. The 50 ft height is not. */
export function RunwayDrawing({
  isTakeoff,
  runwayFt = 0,
  groundRollFt = 0,
  obstacleFt = 0,
}: RunwayDrawingProps): ReactElement {
  const scale = MAX_LENGTH / Math.max(runwayFt, groundRollFt, obstacleFt, 1);
  const runwayLength = runwayFt > 0 ? runwayFt * scale : MAX_LENGTH;
  const rollLength = groundRollFt * scale;
  const totalLength = Math.max(obstacleFt * scale, rollLength);
  const rollX = isTakeoff ? 0 : totalLength - rollLength;
  const obstacleX = isTakeoff ? totalLength : 0;
  return (
    <View
      aria-hidden
      className="w-full self-center overflow-hidden rounded-xl"
      style={{ maxWidth: 440, aspectRatio: CANVAS.width / CANVAS.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Rect {...CANVAS} fill={paint.skyPale} />
        <Rect
          y={RUNWAY_Y}
          width={CANVAS.width}
          height={CANVAS.height - RUNWAY_Y}
          fill={paint.grassLight}
        />
        <G transform={`translate(${START_X} 0)`}>
          <Rect y={RUNWAY_Y} width={runwayLength} height={14} rx={2} fill={paint.asphalt} />
          <Path
            d={`M6 ${RUNWAY_Y + 7}H${runwayLength - 6}`}
            stroke={paint.white}
            strokeWidth={1.5}
            strokeDasharray="9 7"
          />
          {obstacleFt > 0 && (
            <>
              <Path
                d={`M${obstacleX} ${OBSTACLE_Y + 8}l13 26h-7l10 16h-13v4h-6v-4h-13l10-16h-7z`}
                fill={paint.tree}
              />
              <Path
                d={`M${isTakeoff ? rollLength : rollX} ${RUNWAY_Y - 3}L${obstacleX} ${OBSTACLE_Y}`}
                stroke={paint.magenta}
                strokeWidth={3}
                strokeDasharray="6 5"
              />
              <Circle
                cx={obstacleX}
                cy={OBSTACLE_Y}
                r={5}
                fill={paint.white}
                stroke={paint.magenta}
                strokeWidth={3}
              />
              <SvgLabel x={obstacleX} y={OBSTACLE_Y - 18} size={12} color={paint.ink}>
                50 ft
              </SvgLabel>
            </>
          )}
          <Rect x={rollX} y={RUNWAY_Y - 6} width={rollLength} height={6} rx={3} fill={paint.blue} />
          {runwayFt > 0 && (
            <SvgLabel
              x={0}
              y={RUNWAY_Y + 27}
              size={12}
              anchor="start"
              color={paint.ink}
            >{`Runway ${formatDecimal(runwayFt)} ft`}</SvgLabel>
          )}
        </G>
      </Svg>
    </View>
  );
}
