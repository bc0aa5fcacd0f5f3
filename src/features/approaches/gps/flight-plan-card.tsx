import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { MapCanvas } from '@/components/local-map/map-canvas';
import { useMapSize } from '@/components/local-map/use-map-size';
import { fitViewport } from '@/components/local-map/viewport';
import { PanelText } from '@/components/panel-text';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AirportData } from '../airport-data';
import { PlanDrawing } from '../components/plan-drawing';
import { isHold } from '../route/join-legs';
import { abbreviateAltitude, getAltitudeLimits } from '../steps/wording';
import type { GpsPlan } from './gps-plan';

const RESERVED_HEIGHT = 520;

interface FlightPlanCardProps {
  data: AirportData;
  plan: GpsPlan;
  isLoaded: boolean;
}

/** The procedure's preview and, once it is loaded, the receiver's flight plan page. */
export function FlightPlanCard({ data, plan, isLoaded }: FlightPlanCardProps): ReactElement {
  const mapSize = useMapSize(RESERVED_HEIGHT);
  const { legs } = plan;
  const viewport = useMemo(
    () =>
      fitViewport(
        legs.flatMap(({ points }) => points),
        mapSize,
      ),
    [legs, mapSize],
  );
  return (
    <Card padding="none">
      <MapCanvas label="Procedure preview" viewport={viewport}>
        <PlanDrawing data={data} route={legs} activeLeg={undefined} viewport={viewport} />
      </MapCanvas>
      <View className="gap-1 p-3" style={{ backgroundColor: paint.panel }}>
        <PanelText size={14} numberOfLines={2}>
          {isLoaded ? 'Loaded, not active. Check each waypoint.' : 'No approach loaded'}
        </PanelText>
        {isLoaded &&
          legs.map(({ leg, startDistanceNm, endDistanceNm }, legIndex) => (
            <View key={legIndex} className="flex-row">
              <PanelText size={16} color={paint.highlight} className="flex-1">
                {`${leg.fix?.ident ?? 'Intercept'} ${isHold(leg) ? 'hold' : (leg.role?.toLowerCase() ?? '')}`}
              </PanelText>
              <PanelText size={16} color={paint.white}>
                {abbreviateAltitude(getAltitudeLimits(leg, data.airport.elevationFt))}
              </PanelText>
              <PanelText size={16} className="w-24 text-right">
                {legIndex > 0 && `${(endDistanceNm - startDistanceNm).toFixed(1)} NM`}
              </PanelText>
            </View>
          ))}
      </View>
    </Card>
  );
}
