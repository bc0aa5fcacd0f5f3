import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { getTurnSign, HOLD_SECTORS, LOCAL_ORIGIN } from '@/aviation';
import { MapSymbol } from '@/components/local-map/map-symbols';
import { convertToPixels, type Viewport } from '@/components/local-map/viewport';
import { computePolarPoint, createArcPath } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { useThemeColors } from '@/theme/theme-provider';

import { AIRSPEED_KT } from '@/aviation/simulated-flight';
import { ENTRY_LABELS, HOLD_ENTRIES, type HoldProblem } from './hold-problem';

const LEG_LENGTH_NM = AIRSPEED_KT / 60;
/** A standard-rate half turn takes as long as a leg. */
const TURN_RADIUS_NM = LEG_LENGTH_NM / Math.PI;
const SECTOR_TONES = { direct: 'success', parallel: 'violet', teardrop: 'warning' } as const;

interface HoldDrawingProps {
  viewport: Viewport;
  problem: HoldProblem;
  /** Until the answer, only the fix is drawn: picturing the hold is the exercise. */
  isRevealed: boolean;
}

function Sectors({ problem, radius }: { problem: HoldProblem; radius: number }): ReactElement[] {
  const colors = useThemeColors();
  return HOLD_ENTRIES.map((entry) => {
    const { startDeg, endDeg } = HOLD_SECTORS[entry];
    // An aircraft comes from the side opposite to its heading.
    const middleDeg =
      problem.inboundCourseDeg +
      180 +
      (getTurnSign(problem.turnDirection) * (startDeg + endDeg)) / 2;
    const halfWidthDeg = (endDeg - startDeg) / 2;
    const { fill, text } = colors[SECTOR_TONES[entry]];
    const labelDeg = middleDeg + (entry === 'direct' ? getTurnSign(problem.turnDirection) * 50 : 0);
    return (
      <G key={entry}>
        <Path
          d={`${createArcPath(middleDeg - halfWidthDeg, middleDeg + halfWidthDeg, radius)}L0 0z`}
          fill={fill}
          fillOpacity={0.18}
        />
        <SvgLabel {...computePolarPoint(labelDeg, radius * 0.68)} size={12} color={text}>
          {ENTRY_LABELS[entry]}
        </SvgLabel>
      </G>
    );
  });
}

export const HoldDrawing = memo(function HoldDrawing({
  viewport,
  problem,
  isRevealed,
}: HoldDrawingProps): ReactElement {
  const colors = useThemeColors();
  const { x, y } = convertToPixels(viewport, LOCAL_ORIGIN);
  const length = LEG_LENGTH_NM * viewport.pixelsPerNm;
  const radius = TURN_RADIUS_NM * viewport.pixelsPerNm;
  const halfTurn = `a${radius} ${radius} 0 0 1`;
  return (
    <G transform={`translate(${x} ${y})`}>
      {isRevealed && <Sectors problem={problem} radius={viewport.height / 2 - 4} />}
      {isRevealed && (
        <Path
          d={`M0 0${halfTurn} ${2 * radius} 0v${length}${halfTurn} ${-2 * radius} 0zM-5 ${length / 2 + 6}l5-7 5 7`}
          transform={`rotate(${problem.inboundCourseDeg}) scale(${getTurnSign(problem.turnDirection)} 1)`}
          stroke={colors.foreground}
          strokeWidth={2}
          fill="none"
        />
      )}
      <MapSymbol x={0} y={0} kind="station" />
    </G>
  );
});
