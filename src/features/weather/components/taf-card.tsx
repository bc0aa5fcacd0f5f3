import { cx } from 'class-variance-authority';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { fillClasses } from '@/theme/tone-classes';

import { isTafCurrent, type ForecastPeriod, type Taf } from '../decode-reports';
import {
  describeAge,
  describeSky,
  describeVisibility,
  describeWeather,
  describeWind,
  formatZuluTime,
} from '../describe-conditions';
import { CategoryPill, getCategoryTone } from './category-pill';
import { RawText } from './report-parts';

const KIND_PREFIXES = { prevailing: 'From', becoming: 'Becoming, from', temporary: 'At times,' };

function PeriodRow({ period }: { period: ForecastPeriod }): ReactElement {
  const { kind, start, end, probabilityPercent, conditions } = period;
  const prefix = probabilityPercent ? `${probabilityPercent}% chance,` : KIND_PREFIXES[kind];
  const until = kind === 'temporary' ? ` to ${formatZuluTime(end)}` : '';
  const sentences = [
    `Wind: ${describeWind(conditions.wind)}`,
    `Visibility: ${describeVisibility(conditions.visibility)}`,
    [describeWeather(conditions), describeSky(conditions)].filter(Boolean).join('. '),
  ];
  return (
    <View className="flex-row gap-3 px-1">
      <View className={cx('w-1.5 rounded-full', fillClasses[getCategoryTone(conditions)])} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            weight="black"
            className="flex-1"
          >{`${prefix} ${formatZuluTime(start)}${until} · ${format(start, 'EEE h:mm a')}`}</Text>
          <CategoryPill conditions={conditions} />
        </View>
        <Text variant="caption" tone="muted">
          {sentences.join('\n')}
        </Text>
      </View>
    </View>
  );
}

export function TafCard({ ident, taf, now }: { ident: string; taf: Taf; now: Date }): ReactElement {
  return (
    <Card padding="compact" className="gap-3">
      <View className="px-1">
        <Text variant="subheading">{`${ident} TAF`}</Text>
        <Text
          variant="caption"
          tone="muted"
        >{`Issued ${formatZuluTime(taf.issuedAt)} · ${describeAge(taf.issuedAt, now)}`}</Text>
      </View>
      {!isTafCurrent(taf, now) && (
        <Notice tone="warning" message="Out of date. No newer forecast has arrived." />
      )}
      <RawText text={taf.text.replace(/ (?=FM\d|BECMG|TEMPO|PROB\d)/g, '\n')} />
      {taf.periods.length === 0 && (
        <Notice tone="warning" message="This forecast could not be decoded." />
      )}
      {taf.periods.map((period, index) => (
        <PeriodRow key={index} period={period} />
      ))}
    </Card>
  );
}
