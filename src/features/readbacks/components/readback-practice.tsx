import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import type { IconSource } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { ErrorView, LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { TrainingBanner } from '@/components/training-banner';
import {
  READBACK_CATEGORIES,
  type CallPattern,
  type ReadbackCategory,
} from '@/content/readback-schema';
import { useProfile } from '@/features/profile';
import { TrainerDrawing, useBackToSetup, useTrainerSession } from '@/features/trainers';
import type { Tone } from '@/theme/colors';
import { formatCount } from '@/utils/format';

import type { ReadbackAirport } from '../call-values';
import { listUsablePatterns, MAKES, REGISTRATION } from '../create-calls';
import { useCallPatterns } from '../queries';
import { ReadbackRound } from './readback-round';

const CATEGORIES: Record<ReadbackCategory, { title: string; icon: IconSource; tone: Tone }> = {
  taxi: { title: 'Taxi', icon: 'construction', tone: 'warning' },
  takeoff: { title: 'Takeoff', icon: 'airplane-departure', tone: 'primary' },
  clearance: { title: 'IFR clearance', icon: 'memo', tone: 'violet' },
  vectors: { title: 'Vectors', icon: 'compass', tone: 'teal' },
  approach: { title: 'Approach', icon: 'airplane-arrival', tone: 'magenta' },
  hold: { title: 'Holding', icon: 'stopwatch', tone: 'streak' },
  frequency: { title: 'Frequency change', icon: 'headphone', tone: 'success' },
};

export function ReadbackPractice({ site }: { site: ReadbackAirport }): ReactElement {
  const { data: allPatterns, isError, refetch } = useCallPatterns();
  const patterns = useMemo(
    () => allPatterns && listUsablePatterns(allPatterns, site),
    [allPatterns, site],
  );
  const [roundPatterns, setRoundPatterns] = useState<CallPattern[]>();
  const make = useProfile().category === 'helicopter' ? MAKES.helicopter : MAKES.airplane;
  const session = useTrainerSession();
  const { ident, hasTower } = site.airport;
  const title = `Readbacks at ${ident}`;

  useBackToSetup(roundPatterns !== undefined, () => setRoundPatterns(undefined));

  function startRound(selectedPatterns: CallPattern[]): void {
    session.restart();
    setRoundPatterns(selectedPatterns);
  }

  if (roundPatterns) {
    return (
      <ReadbackRound
        patterns={roundPatterns}
        site={site}
        make={make}
        session={{ ...session, restart: () => setRoundPatterns(undefined) }}
      />
    );
  }
  if (!patterns) {
    return (
      <Screen title={title}>
        {isError ? (
          <ErrorView message="The calls could not be read." onRetry={() => void refetch()} />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<Button label="Start a mixed round" onPress={() => startRound(patterns)} />}
    >
      <TrainingBanner />
      <TrainerDrawing trainerId="readbacks" height={120} />
      <Text>{`You are ${make} ${REGISTRATION}. The runways and frequencies are ${ident}'s own; the taxiways are examples.`}</Text>
      {!hasTower && (
        <Notice message={`${ident} has no tower, so it has no taxi or takeoff calls.`} />
      )}
      <SectionLabel title="Practice one kind" />
      <TileGrid>
        {READBACK_CATEGORIES.map((category) => {
          const categoryPatterns = patterns.filter((pattern) => pattern.category === category);
          return (
            categoryPatterns.length > 0 && (
              <Tile
                key={category}
                {...CATEGORIES[category]}
                caption={formatCount(categoryPatterns.length, 'call')}
                onPress={() => startRound(categoryPatterns)}
              />
            )
          );
        })}
      </TileGrid>
    </Screen>
  );
}
