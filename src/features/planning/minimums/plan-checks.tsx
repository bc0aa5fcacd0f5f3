import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { ErrorView, LoadingView, OfflineView } from '@/components/state-views';
import { Text } from '@/components/text';
import { SampleNotice } from '@/features/weather';

import type { SavedPlan } from '../plan';
import type { AirportBriefing } from '../use-airport-briefing';
import { useBriefing } from '../use-briefing';
import { ITEM_STYLES, STATUS_STYLES } from './status-styles';

function AirportChecks({
  action,
  briefing,
}: {
  action: string;
  briefing: AirportBriefing;
}): ReactElement {
  const navigation = useNavigation();
  const { airport, time, weather, checks } = briefing;
  return (
    <>
      <SectionLabel
        title={`${action} ${airport.ident}${time ? ` · ${format(time, 'EEE h:mm a')}` : ''}`}
        action={{
          label: 'Reports',
          onPress: () => navigation.navigate('Weather', { airport: airport.ident }),
        }}
      />
      {!weather && (
        <Notice
          tone="warning"
          message="No current report or forecast covers this time, so nothing can pass."
        />
      )}
      {weather?.isNearby && (
        <Notice
          tone="warning"
          message={`${airport.ident} has no report for this time. Another station’s weather can fail a minimum, but not pass it.`}
        />
      )}
      <ListGroup>
        {checks.map(({ item, status, value, detail }) => (
          <ListRow
            key={item}
            variant="plain"
            icon={ITEM_STYLES[item].icon}
            tone="teal"
            title={`${ITEM_STYLES[item].label}: ${value}`}
            subtitle={detail}
            trailing={<Pill {...STATUS_STYLES[status]} />}
          />
        ))}
      </ListGroup>
      {weather && (
        <Text
          variant="caption"
          tone="muted"
        >{`The worst of the ${weather.source}, with gusts.`}</Text>
      )}
    </>
  );
}

export function PlanChecks({ plan }: { plan: SavedPlan }): ReactElement {
  const { status, departure, destination, isSample, refresh } = useBriefing(plan);
  if (status === 'offline')
    return <OfflineView message="Your minimums are checked against current weather." />;
  if (status === 'error')
    return (
      <ErrorView
        title="Weather did not load"
        message="Your minimums are not checked."
        onRetry={() => void refresh()}
      />
    );
  if (status === 'loading') return <LoadingView label="Checking the weather" />;
  return (
    <>
      {isSample && <SampleNotice />}
      <AirportChecks action="Depart" briefing={departure} />
      <AirportChecks action="Arrive" briefing={destination} />
    </>
  );
}
