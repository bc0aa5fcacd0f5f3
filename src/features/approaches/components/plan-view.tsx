import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { DeferredContent } from '@/components/deferred-content';
import { MapCanvas } from '@/components/local-map/map-canvas';
import { MovingAircraft } from '@/components/local-map/moving-aircraft';
import { convertToPixels, fitViewport, type MapSize } from '@/components/local-map/viewport';

import type { AirportData } from '../airport-data';
import type { RouteLeg } from '../route/build-route';
import type { RouteTimeline } from '../route/route-timeline';
import { PlanDrawing } from './plan-drawing';

export interface RouteViewProps {
  data: AirportData;
  route: RouteLeg[];
  /** The legs that the view is fitted to. */
  framedLegs: RouteLeg[];
  activeLeg: RouteLeg | undefined;
  timeline: RouteTimeline;
  progress: SharedValue<number>;
  size: MapSize;
}

export function PlanView({
  data,
  route,
  framedLegs,
  activeLeg,
  timeline,
  progress,
  size,
}: RouteViewProps): ReactElement {
  const viewport = useMemo(
    () =>
      fitViewport(
        framedLegs.flatMap(({ points, hold }) => [...points, ...(hold?.outline ?? [])]),
        size,
        { margin: 22 },
      ),
    [framedLegs, size],
  );
  const pose = useDerivedValue(() => {
    const sample = (values: number[]): number =>
      interpolate(progress.get(), timeline.progress, values, 'clamp');
    const { x, y } = convertToPixels(viewport, {
      eastNm: sample(timeline.eastNm),
      northNm: sample(timeline.northNm),
    });
    return { x, y, headingDeg: sample(timeline.trackDeg) };
  });
  return (
    <View className="overflow-hidden">
      <MapCanvas label="Plan view" viewport={viewport}>
        <DeferredContent>
          <PlanDrawing data={data} route={route} activeLeg={activeLeg} viewport={viewport} />
        </DeferredContent>
      </MapCanvas>
      <DeferredContent>
        <MovingAircraft pose={pose} />
      </DeferredContent>
    </View>
  );
}
