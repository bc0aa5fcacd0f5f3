import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatDecimal, formatMinutes } from '@/aviation';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Stat } from '@/components/stat';
import { Text } from '@/components/text';

import { NO_VALUE } from '../log/leg-cells';
import { RoutePreview } from '../map/route-preview';
import { formatRoute } from '../plan';
import type { Briefing } from '../use-briefing';

export function RouteCard({ briefing }: { briefing: Briefing }): ReactElement {
  const navigation = useNavigation();
  const { plan, log, aircraftName, departureAt, departure, destination } = briefing;
  const totals = log?.totals;
  return (
    <Card padding="none">
      <Pressable
        role="button"
        aria-label="Open the chart"
        className="active:opacity-80"
        onPress={() => navigation.navigate('PlanMap')}
      >
        <RoutePreview waypoints={plan.waypoints} />
      </Pressable>
      <View className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="subheading">
              {formatRoute([departure.airport, destination.airport])}
            </Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${aircraftName} · ${plan.departureAt ? format(departureAt, 'MMM d, h:mm a') : 'Leaving now'}`}</Text>
          </View>
          <IconButton
            icon={FolderOpen}
            label="Saved plans"
            variant="tinted"
            onPress={() => navigation.navigate('SavedPlans')}
          />
          <IconButton
            icon={Pencil}
            label="Edit plan"
            variant="tinted"
            onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <Stat
            label="Distance"
            value={log ? `${formatDecimal(log.distanceNm)} NM` : NO_VALUE}
            className="grow"
          />
          <Stat
            label="Time"
            value={totals ? formatMinutes(totals.timeMin) : NO_VALUE}
            className="grow"
          />
          <Stat
            label="Fuel + reserve"
            value={totals ? `${formatDecimal(totals.requiredFuelGal, 1)} gal` : NO_VALUE}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
