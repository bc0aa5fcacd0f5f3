import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDecimal } from '@/aviation';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';

import { isMetarCurrent, type Metar } from '../decode-reports';
import {
  describeAge,
  describeCeiling,
  describeSky,
  describeVisibility,
  describeWeather,
  describeWind,
  formatZuluTime,
} from '../describe-conditions';
import { CategoryPill } from './category-pill';
import { RawText, ReportRow } from './report-parts';
import { SkyDrawing } from './sky-drawing';

export function MetarCard({
  ident,
  metar,
  now,
}: {
  ident: string;
  metar: Metar;
  now: Date;
}): ReactElement {
  const { conditions, temperatureC, dewPointC, altimeterInHg } = metar;
  const weather = conditions && describeWeather(conditions);
  const dewPoint = dewPointC === undefined ? '' : `, dew point ${formatDecimal(dewPointC)} °C`;
  return (
    <Card padding="compact" className="gap-3">
      {conditions && <SkyDrawing conditions={conditions} />}
      <View className="flex-row items-center gap-2 px-1">
        <View className="flex-1">
          <Text variant="subheading">{`${ident} METAR`}</Text>
          <Text
            variant="caption"
            tone="muted"
          >{`${formatZuluTime(metar.issuedAt)} · ${describeAge(metar.issuedAt, now)}`}</Text>
        </View>
        <CategoryPill conditions={conditions} />
      </View>
      {!isMetarCurrent(metar, now) && (
        <Notice tone="warning" message="Out of date. No newer report has arrived." />
      )}
      <RawText text={metar.text} />
      {conditions ? (
        <View className="gap-1.5 px-1">
          <ReportRow label="Wind" value={describeWind(conditions.wind)} />
          <ReportRow label="Visibility" value={describeVisibility(conditions.visibility)} />
          {weather ? <ReportRow label="Weather" value={weather} /> : null}
          <ReportRow label="Sky" value={describeSky(conditions)} />
          <ReportRow label="Ceiling" value={describeCeiling(conditions.ceilingFt)} />
          {temperatureC !== undefined && (
            <ReportRow label="Temperature" value={`${formatDecimal(temperatureC)} °C${dewPoint}`} />
          )}
          {altimeterInHg !== undefined && (
            <ReportRow label="Altimeter" value={`${formatDecimal(altimeterInHg, 2)} inHg`} />
          )}
        </View>
      ) : (
        <Notice tone="warning" message="This report could not be decoded." />
      )}
    </Card>
  );
}
