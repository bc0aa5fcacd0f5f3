import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Card } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { AIRCRAFT } from '@/features/aircraft';
import { formatInteger } from '@/utils/format';
import { US_STATE_NAMES } from '@/utils/us-states';

import { RATING_LABELS } from '../ratings';
import { BadgeGrid } from './badge-grid';
import { PilotBanner } from './pilot-banner';

const DRAWING_BOX = { width: 132, height: 60 };

interface PilotCardViewProps {
  card: Schemas['PilotCard'];
  isOwn: boolean;
}

export function PilotCardView({ card, isOwn }: PilotCardViewProps): ReactElement {
  const navigation = useNavigation();
  const { displayName, state, stateRank, bio, ratings, badges } = card;
  const stateName = US_STATE_NAMES[state] ?? state;
  const aircraft = AIRCRAFT.filter(({ id }) => card.aircraftIds.includes(id));

  return (
    <>
      <PilotBanner
        overline={card.isFriend ? 'Friend' : 'Pilot'}
        displayName={displayName}
        subtitle={stateName}
      >
        {stateRank !== undefined && (
          <Pill
            icon="trophy"
            tone="warning"
            className="mt-1 self-start"
            label={`#${stateRank} in ${stateName}`}
          />
        )}
      </PilotBanner>
      <View className="flex-row gap-2">
        <StatTile label="Streak" icon="fire" tone="streak" value={formatInteger(card.streak)} />
        <View className="flex-[1.4] flex-row">
          <StatTile label="XP" icon="high-voltage" tone="warning" value={formatInteger(card.xp)} />
        </View>
        <StatTile
          label="Badges"
          icon="sports-medal"
          tone="violet"
          value={formatInteger(badges.length)}
        />
      </View>
      {isOwn && bio === '' && (
        <ListRow
          icon="pencil"
          tone="primary"
          title="Add a bio"
          subtitle="And your ratings and aircraft"
          onPress={() => navigation.navigate('EditPilotCard')}
        />
      )}
      {(bio !== '' || ratings.length > 0) && (
        <Card className="gap-3">
          {bio !== '' && <Text>{bio}</Text>}
          {ratings.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {ratings.map((rating) => (
                <Pill key={rating} tone="primary" label={RATING_LABELS[rating]} />
              ))}
            </View>
          )}
        </Card>
      )}
      {aircraft.length > 0 && (
        <>
          <SectionLabel title="Aircraft" />
          <Card padding="compact" className="flex-row flex-wrap justify-center gap-y-3">
            {aircraft.map(({ id, name, Drawing }) => (
              <View key={id} className="w-1/2 items-center px-1">
                <View style={{ height: DRAWING_BOX.height }}>
                  <DeferredContent>
                    <Drawing width={DRAWING_BOX.width} />
                  </DeferredContent>
                </View>
                <Text variant="caption" weight="extrabold" className="text-center">
                  {name}
                </Text>
              </View>
            ))}
          </Card>
        </>
      )}
      {(isOwn || badges.length > 0) && (
        <>
          <SectionLabel title="Badges" />
          <BadgeGrid earnedIds={badges} showsLocked={isOwn} />
        </>
      )}
    </>
  );
}
