import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import { WeatherRow } from '@/features/weather';

import { RoutePreview } from '../map/route-preview';
import { useHomeRoute } from '../use-home-route';

export function FirstPlanPrompt(): ReactElement {
  const navigation = useNavigation();
  const homeRoute = useHomeRoute();
  if (!homeRoute) return <LoadingView />;
  const [home] = homeRoute;
  return (
    <>
      <Card padding="none">
        {home && <RoutePreview waypoints={homeRoute} />}
        <View className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <Mascot pose="wave" size={72} />
            <View className="flex-1">
              <Text variant="heading">Where to?</Text>
              <Text variant="caption" tone="muted">
                Pick a route to get headings, times, fuel and a weather check.
              </Text>
            </View>
          </View>
          <Button
            label="Plan a flight"
            icon={Plus}
            onPress={() => navigation.navigate('PlanEditor')}
          />
        </View>
      </Card>
      {home && <WeatherRow airportIdent={home.ident} />}
      <ListRow
        title="Personal minimums"
        subtitle="Ceiling, visibility and wind"
        icon="wind-face"
        tone="primary"
        onPress={() => navigation.navigate('PersonalMinimums')}
      />
    </>
  );
}
