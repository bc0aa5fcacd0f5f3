import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon, type IconSource } from '@/components/icon';
import { Text } from '@/components/text';
import type { Scenario, Situation } from '@/content/scenario-schema';

import { ScenarioDrawing } from '../drawing/scenario-drawing';

const LOW_FUEL_MIN = 45;
const LOW_BATTERY_MIN = 9;
const LOW_DAYLIGHT_MIN = 30;

const SKY_ICONS: Record<Situation['sky'], IconSource> = {
  clear: 'sun',
  scattered: 'sun-behind-cloud',
  overcast: 'cloud',
  rain: 'cloud-with-rain',
  snow: 'cloud-with-snow',
  storm: 'cloud-with-lightning-and-rain',
  fog: 'fog',
};

function formatMinutes(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes}`;
}

interface ReadingProps {
  label: string;
  value: string;
  icon: IconSource;
  isCritical?: boolean;
}

function Reading({ label, value, icon, isCritical }: ReadingProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} className="max-w-full gap-0.5">
      <View className="flex-row items-center gap-1">
        <Icon icon={icon} size={16} />
        <Text variant="label" tone="muted">
          {label}
        </Text>
      </View>
      <Text variant="caption" weight="extrabold" tone={isCritical ? 'danger' : undefined}>
        {value}
      </Text>
    </View>
  );
}

export function SituationPanel({
  scenario,
  situation,
}: {
  scenario: Scenario;
  situation: Situation;
}): ReactElement {
  const { enduranceMin, sky, weather, daylightMin } = situation;
  const isDrone = scenario.aircraft === 'drone';
  const isAfterSunset = daylightMin <= 0;
  return (
    <Card padding="none" className="w-full max-w-[520px] self-center">
      <ScenarioDrawing scenario={scenario} situation={situation} />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1 px-3 py-2">
        <Reading
          label={isDrone ? 'Battery' : 'Fuel'}
          icon={isDrone ? 'battery' : 'fuel-pump'}
          value={formatMinutes(enduranceMin)}
          isCritical={enduranceMin <= (isDrone ? LOW_BATTERY_MIN : LOW_FUEL_MIN)}
        />
        <Reading
          label="Daylight"
          icon={isAfterSunset ? 'crescent-moon' : 'sunrise'}
          value={isAfterSunset ? 'Sun is down' : formatMinutes(daylightMin)}
          isCritical={daylightMin <= LOW_DAYLIGHT_MIN}
        />
        <Reading label="Weather" icon={SKY_ICONS[sky]} value={weather} />
      </View>
    </Card>
  );
}
