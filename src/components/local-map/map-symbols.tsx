import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import type { Point } from '../svg-geometry';
import { SvgLabel } from '../svg-label';

export const TAG_HEIGHT = 18;

const SYMBOL_PATHS = {
  waypoint: 'M0-8l2.4 5.6L8 0 2.4 2.4 0 8l-2.4-5.6L-8 0l5.6-2.4z',
  intersection: 'M0-6.5l6 10.5H-6z',
  station: 'M-4.5-7.5h9L9 0 4.5 7.5h-9L-9 0z',
  finalFix: 'M0 0l-3-8h6zM0 0l8-3v6zM0 0l3 8h-6zM0 0l-8 3v-6z',
};

export type MapSymbolKind = keyof typeof SYMBOL_PATHS;

export function MapSymbol({ x, y, kind }: Point & { kind: MapSymbolKind }): ReactElement {
  const colors = useThemeColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={SYMBOL_PATHS[kind]}
        fill={kind === 'finalFix' ? colors.foreground : colors.card}
        stroke={colors.foreground}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {kind === 'station' && <Circle r={2} fill={colors.foreground} />}
    </G>
  );
}

export function measureTagWidth(text: string): number {
  return text.length * 8 + 10;
}

/** A name on a plate of its own, centred on the point. */
export function MapTag({
  x,
  y,
  text,
  isActive,
}: Point & { text: string; isActive?: boolean }): ReactElement {
  const colors = useThemeColors();
  const width = measureTagWidth(text);
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - TAG_HEIGHT / 2}
        width={width}
        height={TAG_HEIGHT}
        rx={6}
        fill={isActive ? colors.magenta.fill : colors.card}
      />
      <SvgLabel x={x} y={y} size={12} color={isActive ? colors.magenta.onFill : colors.foreground}>
        {text}
      </SvgLabel>
    </G>
  );
}
