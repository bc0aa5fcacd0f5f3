import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { LocalPoint } from '@/aviation';
import { useThemeColors } from '@/theme/theme-provider';

import { createRange } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { createTrackPath, type Viewport } from './viewport';

const GRID_SPACINGS_NM = [1, 2, 5, 10, 20, 50];
const MIN_GRID_PIXELS = 32;

interface MapCanvasProps {
  /** Accessibility label. */
  label: string;
  viewport: Viewport;
  /** SVG elements, in pixels. */
  children: ReactNode;
}

/** The ground of a plan view: a grid with its scale bar and a north mark. */
export function MapCanvas({ label, viewport, children }: MapCanvasProps): ReactElement {
  const colors = useThemeColors();
  const { width, height, pixelsPerNm } = viewport;
  const spacingNm = GRID_SPACINGS_NM.find((value) => value * pixelsPerNm >= MIN_GRID_PIXELS) ?? 100;
  const spacing = spacingNm * pixelsPerNm;
  const gridPath = [
    ...createRange(10, width, spacing).map((x) => `M${x} 0V${height}`),
    ...createRange(10, height, spacing).map((y) => `M0 ${height - y}H${width}`),
  ].join('');
  return (
    <View accessible role="img" aria-label={label} pointerEvents="none">
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={colors.primary.tint} />
        <Path d={gridPath} stroke={colors.primary.fill} strokeOpacity={0.12} />
        <Path
          d={`M10 ${height - 15}v5h${spacing}v-5`}
          stroke={colors.muted}
          strokeWidth={2}
          fill="none"
        />
        <SvgLabel x={10 + spacing / 2} y={height - 23} size={12} color={colors.muted}>
          {`${spacingNm} NM`}
        </SvgLabel>
        <G transform={`translate(${width - 16} ${height - 16})`}>
          <Path d="M0-22l5 12-5-3-5 3z" fill={colors.muted} />
          <SvgLabel size={12} color={colors.muted}>
            N
          </SvgLabel>
        </G>
        {children}
      </Svg>
    </View>
  );
}

interface MapTrackProps {
  viewport: Viewport;
  points: LocalPoint[];
  color: string;
  width?: number;
  isDashed?: boolean;
  opacity?: number;
}

export function MapTrack({
  viewport,
  points,
  color,
  width = 3,
  isDashed,
  opacity,
}: MapTrackProps): ReactElement | null {
  if (points.length < 2) return null;
  return (
    <Path
      d={createTrackPath(viewport, points)}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={isDashed ? [width * 1.5, width * 2] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}
