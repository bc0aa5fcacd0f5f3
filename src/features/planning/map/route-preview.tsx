import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DeferredContent } from '@/components/deferred-content';
import { projectToWorld } from '@/content/chart-projection';

import type { Waypoint } from '../plan';
import { fitCamera } from './camera';
import { ChartCaption } from './chart-caption';
import { ChartLayers } from './chart-layers';
import { MapFrame } from './map-frame';

/** A still map of at least one waypoint, for the top of a card. */
export const RoutePreview = memo(function RoutePreview({
  waypoints,
  height = 208,
}: {
  waypoints: readonly Waypoint[];
  height?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="overflow-hidden"
      style={{ height, borderTopLeftRadius: 16, borderTopRightRadius: 16 }}
    >
      <MapFrame
        renderMap={(size) => {
          const camera = fitCamera(waypoints.map(projectToWorld), size);
          return (
            <DeferredContent>
              <ChartLayers camera={camera} size={size} waypoints={waypoints} />
              <ChartCaption camera={camera} size={size} />
            </DeferredContent>
          );
        }}
      />
    </View>
  );
});
