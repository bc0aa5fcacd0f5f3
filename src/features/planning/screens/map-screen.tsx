import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { TrainingBanner } from '@/components/training-banner';

import { ActivePlanScreen } from '../components/active-plan-screen';
import { InteractiveMap } from '../map/interactive-map';
import { MapFrame } from '../map/map-frame';
import { formatRoute, getRouteEnds } from '../plan';

export function MapScreen(): ReactElement {
  return (
    <ActivePlanScreen
      title="Chart"
      renderScreen={(plan) => (
        <Screen
          title={formatRoute(Object.values(getRouteEnds(plan)))}
          scroll={false}
          padded={false}
        >
          <View className="px-4 pb-3">
            <TrainingBanner />
          </View>
          <MapFrame
            renderMap={(size) => <InteractiveMap size={size} waypoints={plan.waypoints} />}
          />
        </Screen>
      )}
    />
  );
}
