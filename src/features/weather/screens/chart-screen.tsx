import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasStatus } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { useIsOnline } from '@/api/use-is-online';
import { Screen } from '@/components/screen';
import { EmptyView, LockedView } from '@/components/state-views';
import { Text } from '@/components/text';
import { TrainingBanner } from '@/components/training-banner';
import { ZoomableView } from '@/components/zoomable-view';
import { useProAccess } from '@/features/pro';
import type { ScreenProps } from '@/utils/navigation-types';

import { CHARTS } from '../charts';
import { SampleNotice } from '../components/sample-notice';
import { WeatherFallback } from '../components/weather-fallback';
import { describeAge } from '../describe-conditions';
import { useWeatherChart } from '../queries';
import { useCurrentMinute } from '../use-current-minute';

function ChartImage({ id, title }: { id: Schemas['WeatherChartId']; title: string }): ReactElement {
  const query = useWeatherChart(id);
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  if (hasStatus(query.error, 404))
    return (
      <EmptyView
        title="No chart yet"
        message="This chart has not arrived from its source."
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  if (!isOnline || !query.data) return <WeatherFallback query={query} />;
  const { isSample, contentType, image, fetchedAt } = query.data;
  return (
    <>
      {isSample && <SampleNotice />}
      <View className="flex-1 overflow-hidden rounded-card border-2 border-border bg-card">
        <ZoomableView>
          <Image
            accessibilityLabel={title}
            source={{ uri: `data:${contentType};base64,${image}` }}
            contentFit="contain"
            allowDownscaling={false}
            style={{ width: '100%', height: '100%' }}
          />
        </ZoomableView>
      </View>
      <Text variant="caption" tone="muted" className="pb-3 text-center">
        {`Received ${describeAge(new Date(fetchedAt), now)}. Pinch to zoom.`}
      </Text>
    </>
  );
}

export function ChartScreen({ route, navigation }: ScreenProps<'WeatherChart'>): ReactElement {
  const { isUnlocked, requirePro } = useProAccess('weatherCharts');
  const chart = CHARTS.find(({ id }) => id === route.params.chartId);
  return (
    <Screen title={chart?.title ?? 'Weather chart'} scroll={false}>
      <TrainingBanner />
      {!chart && (
        <EmptyView
          pose="thinking"
          title="Chart not found"
          message="This version of Runup doesn't have that chart."
          action={{ label: 'See the weather', onPress: () => navigation.replace('Weather') }}
        />
      )}
      {chart && isUnlocked && <ChartImage id={chart.id} title={chart.title} />}
      {chart && !isUnlocked && (
        <LockedView
          title="Live weather charts"
          message="Radar, prog charts, G-AIRMETs and SIGMETs."
          icon={chart.icon}
          onUnlock={() => requirePro()}
        />
      )}
    </Screen>
  );
}
