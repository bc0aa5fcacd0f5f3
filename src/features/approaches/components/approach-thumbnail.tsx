import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { LOCAL_ORIGIN } from '@/aviation';
import { DeferredContent } from '@/components/deferred-content';
import { MapTrack } from '@/components/local-map/map-canvas';
import { convertToPixels, fitViewport } from '@/components/local-map/viewport';
import { useThemeColors } from '@/theme/theme-provider';

import { buildRoute } from '../route/build-route';
import type { StepContext } from '../steps/wording';
import { getDefaultTransitionName } from './transition-chips';

const SIZE = 60;

function ApproachTrack({ data, approach }: StepContext): ReactElement {
  const colors = useThemeColors();
  const route = buildRoute(data, approach, getDefaultTransitionName(approach));
  const approachPoints = route
    .filter(({ segment }) => segment !== 'missed')
    .flatMap(({ points }) => points);
  const missedPoints = route
    .filter(({ segment }) => segment === 'missed')
    .flatMap(({ points }) => points);
  const viewport = fitViewport(
    [...approachPoints, ...missedPoints],
    { width: SIZE, height: SIZE },
    { margin: 7 },
  );
  const airport = convertToPixels(viewport, LOCAL_ORIGIN);
  return (
    <Svg width={SIZE} height={SIZE}>
      <MapTrack
        viewport={viewport}
        points={missedPoints}
        color={colors.muted}
        width={1.2}
        isDashed
      />
      <MapTrack
        viewport={viewport}
        points={approachPoints}
        color={colors.primary.text}
        width={2.5}
      />
      <Circle
        cx={airport.x}
        cy={airport.y}
        r={3.5}
        fill={colors.magenta.fill}
        stroke={colors.card}
      />
    </Svg>
  );
}

/** The approach's own ground track, in miniature. */
export const ApproachThumbnail = memo(function ApproachThumbnail(
  context: StepContext,
): ReactElement {
  return (
    <View className="bg-primary-tint" style={{ width: SIZE, height: SIZE, borderRadius: 14 }}>
      <DeferredContent>
        <ApproachTrack {...context} />
      </DeferredContent>
    </View>
  );
});
