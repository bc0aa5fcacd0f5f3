import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ColorIcon } from '@/components/color-icon';
import { computePolarPoint, formatPoint } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { illustrationColors } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';

import type { Badge } from '../badges';

function createPolygonPath(vertexCount: number, getRadius: (index: number) => number): string {
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    formatPoint(computePolarPoint((360 * index) / vertexCount, getRadius(index))),
  );
  return `M${vertices.join('L')}Z`;
}

const WING_PATH = 'M18-20L47-30Q49-17 39-13Q46-12 45-9Q42-1 34 0Q39 2 37 5Q32 13 18 13Z';

const SHAPE_PATHS: Record<Badge['shape'], string> = {
  wings: 'M0-29A29 29 0 1 1 0 29A29 29 0 1 1 0-29Z',
  shield: 'M0-41L35-30V0Q35 29 0 42Q-35 29-35 0V-30Z',
  hexagon: createPolygonPath(6, () => 41),
  rosette: createPolygonPath(24, (index) => (index % 2 === 0 ? 41 : 35)),
};

interface BadgeDrawingProps {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}

export function BadgeDrawing({ badge, size, isLocked = false }: BadgeDrawingProps): ReactElement {
  const colors = useThemeColors();
  const { shape, tone, icon, mark } = badge;
  const { fill, edge, onFill } = isLocked
    ? { fill: colors.track, edge: colors.border, onFill: colors.muted }
    : colors[tone];

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill={fill} stroke={edge} strokeWidth={3} strokeLinejoin="round">
          {shape === 'wings' && (
            <>
              <Path d="M-17 18V45L0 37L17 45V18Z" fill={edge} />
              <Path d={WING_PATH} />
              <Path d={WING_PATH} transform="scale(-1 1)" />
            </>
          )}
          <Path d={SHAPE_PATHS[shape]} transform="translate(0 3)" fill={edge} />
          <Path d={SHAPE_PATHS[shape]} />
        </G>
        {icon ? (
          <Circle r={23} fill={isLocked ? colors.card : illustrationColors.white} />
        ) : (
          <>
            <Circle r={22} fill="none" stroke={onFill} strokeWidth={2} opacity={0.4} />
            <SvgLabel size={32} color={onFill}>
              {mark}
            </SvgLabel>
          </>
        )}
        {icon && mark ? (
          <>
            <Rect
              x={-23}
              y={23}
              width={46}
              height={22}
              rx={11}
              fill={isLocked ? edge : illustrationColors.ink}
            />
            <SvgLabel y={34} size={17} color={isLocked ? onFill : illustrationColors.white}>
              {mark}
            </SvgLabel>
          </>
        ) : null}
      </Svg>
      {icon && (
        <View className={isLocked ? 'absolute opacity-25' : 'absolute'}>
          <ColorIcon name={icon} size={size * 0.33} />
        </View>
      )}
    </View>
  );
}
