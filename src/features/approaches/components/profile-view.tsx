import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/svg-label';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';

import type { RouteLeg } from '../route/build-route';
import { abbreviateAltitude, getAltitudeLimits } from '../steps/wording';
import { listFixLegs } from './plan-drawing';
import type { RouteViewProps } from './plan-view';

const SIDE_MARGIN = 30;
const TOP_MARGIN = 44;
const GROUND_HEIGHT = 8;
const MIN_LABEL_SPACING = 54;
const AIRCRAFT_PATH = 'M1 1h3l4 5h7l3-2.5h3L24 6l5 1.5v2L24 12H13L3 9z';

/** Altitude against distance along the track. Both axes are linear. */
export function ProfileView({
  data,
  route,
  framedLegs,
  activeLeg,
  timeline,
  progress,
  size,
}: RouteViewProps): ReactElement {
  const colors = useThemeColors();
  const { width, height } = size;
  const { elevationFt } = data.airport;
  const groundY = height - GROUND_HEIGHT;
  const startNm = framedLegs[0]?.startDistanceNm ?? 0;
  const spanNm = Math.max(1, (framedLegs.at(-1)?.endDistanceNm ?? 0) - startNm);
  const spanFt = Math.max(500, ...route.map(({ endAltitudeFt }) => endAltitudeFt - elevationFt));

  function computeX(distanceNm: number): number {
    'worklet';
    return SIDE_MARGIN + ((distanceNm - startNm) / spanNm) * (width - 2 * SIDE_MARGIN);
  }

  function computeY(altitudeFt: number): number {
    'worklet';
    return groundY - ((altitudeFt - elevationFt) / spanFt) * (groundY - TOP_MARGIN);
  }

  const aircraftStyle = useAnimatedStyle(() => {
    const distanceNm = interpolate(progress.get(), timeline.progress, timeline.distanceNm, 'clamp');
    const altitudeFt = interpolate(progress.get(), timeline.progress, timeline.altitudeFt, 'clamp');
    return {
      transform: [{ translateX: computeX(distanceNm) }, { translateY: computeY(altitudeFt) }],
    };
  });

  const labelledLegs: RouteLeg[] = [];
  for (const routeLeg of listFixLegs(framedLegs, activeLeg)) {
    const x = computeX(routeLeg.endDistanceNm);
    const hasSpace = labelledLegs.every(
      (other) => Math.abs(computeX(other.endDistanceNm) - x) >= MIN_LABEL_SPACING,
    );
    if (hasSpace) labelledLegs.push(routeLeg);
  }

  return (
    <View accessible role="img" aria-label="Profile view" className="overflow-hidden">
      <Svg width={width} height={height}>
        <Rect y={groundY} width={width} height={GROUND_HEIGHT} fill={paint.grass} />
        {labelledLegs.map((routeLeg) => {
          const x = computeX(routeLeg.endDistanceNm);
          return (
            <G key={route.indexOf(routeLeg)}>
              <Path d={`M${x} 36V${groundY}`} stroke={colors.border} strokeWidth={2} />
              <SvgLabel
                x={x}
                y={12}
                size={12}
                color={routeLeg === activeLeg ? colors.magenta.text : colors.foreground}
              >
                {routeLeg.leg.fix?.ident}
              </SvgLabel>
              <SvgLabel x={x} y={26} size={12} color={colors.muted}>
                {abbreviateAltitude(getAltitudeLimits(routeLeg.leg, elevationFt))}
              </SvgLabel>
            </G>
          );
        })}
        {route.map((routeLeg, legIndex) => {
          const { segment, startDistanceNm, endDistanceNm, startAltitudeFt, endAltitudeFt } =
            routeLeg;
          const inactiveColor = segment === 'missed' ? colors.muted : colors.primary.text;
          const isDashed = segment === 'missed' && routeLeg !== activeLeg;
          return (
            <Path
              key={legIndex}
              d={`M${computeX(startDistanceNm)} ${computeY(startAltitudeFt)}L${computeX(endDistanceNm)} ${computeY(endAltitudeFt)}`}
              stroke={routeLeg === activeLeg ? colors.magenta.fill : inactiveColor}
              strokeWidth={isDashed ? 2 : 3.5}
              strokeDasharray={isDashed ? [3, 4] : undefined}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <Animated.View style={[{ position: 'absolute', left: -15, top: -10 }, aircraftStyle]}>
        <Svg width={30} height={14}>
          <Path d={AIRCRAFT_PATH} fill={paint.orange} stroke={paint.ink} strokeLinejoin="round" />
        </Svg>
      </Animated.View>
    </View>
  );
}
