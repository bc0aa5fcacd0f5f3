import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';
import { TrainingBanner } from '@/components/training-banner';
import type { Approach } from '@/content/navdata-schema';
import { useBackToSetup, useTrainerSession } from '@/features/trainers';
import type { ScreenProps } from '@/utils/navigation-types';

import type { AirportData } from '../airport-data';
import { AirportGate } from '../components/airport-gate';
import { DataSourceNote } from '../components/data-source-note';
import { getDefaultTransitionName, TransitionChips } from '../components/transition-chips';
import { UnpublishedNotice } from '../components/unpublished-notice';
import { FlightPlanCard } from '../gps/flight-plan-card';
import { GpsCockpit } from '../gps/gps-cockpit';
import { createGpsPlan } from '../gps/gps-plan';
import { createPracticeApproaches, isPracticeApproach } from '../practice-approach';
import { buildRoute } from '../route/build-route';

const TITLE = 'GPS approach';

interface GpsTrainerProps {
  data: AirportData;
  approaches: Approach[];
  initialApproach: Approach;
}

function createSelection(approach: Approach): { approach: Approach; transitionName: string } {
  return { approach, transitionName: getDefaultTransitionName(approach) };
}

function GpsTrainer({ data, approaches, initialApproach }: GpsTrainerProps): ReactElement {
  const session = useTrainerSession();
  const [selection, setSelection] = useState(createSelection(initialApproach));
  const [status, setStatus] = useState<'selected' | 'loaded' | 'active'>('selected');
  const { approach, transitionName } = selection;
  const plan = useMemo(
    () => createGpsPlan(buildRoute(data, approach, transitionName)),
    [data, approach, transitionName],
  );

  useBackToSetup(status === 'active', () => setStatus('selected'));

  function changeSelection(nextSelection: typeof selection): void {
    setSelection(nextSelection);
    setStatus('selected');
  }

  function activateApproach(): void {
    session.restart();
    setStatus('active');
  }

  if (status === 'active') {
    return (
      <GpsCockpit
        title={TITLE}
        data={data}
        plan={plan}
        session={{ ...session, restart: () => setStatus('selected') }}
      />
    );
  }
  return (
    <Screen
      title={`${TITLE} at ${data.airport.ident}`}
      footer={
        status === 'loaded' ? (
          <Button label="Activate approach" tone="success" onPress={activateApproach} />
        ) : (
          <Button label="Load approach" onPress={() => setStatus('loaded')} />
        )
      }
    >
      <TrainingBanner />
      {isPracticeApproach(approach) && <UnpublishedNotice />}
      <ChipRow>
        {approaches.map((option) => (
          <Chip
            key={option.id}
            label={option.name}
            tone="magenta"
            selected={option === approach}
            onPress={() => changeSelection(createSelection(option))}
          />
        ))}
      </ChipRow>
      <TransitionChips
        approach={approach}
        value={transitionName}
        onChange={(name) => changeSelection({ approach, transitionName: name })}
      />
      <FlightPlanCard data={data} plan={plan} isLoaded={status === 'loaded'} />
      {!isPracticeApproach(approach) && <DataSourceNote />}
    </Screen>
  );
}

/** An airport without a published GPS approach offers its practice ones. */
function AirportGpsTrainer({ data }: { data: AirportData }): ReactElement {
  const approaches = useMemo(() => {
    const gpsApproaches = data.approaches.filter(({ type }) => type === 'gps');
    return gpsApproaches.length > 0 ? gpsApproaches : createPracticeApproaches(data);
  }, [data]);
  const [initialApproach] = approaches;
  if (initialApproach)
    return <GpsTrainer data={data} approaches={approaches} initialApproach={initialApproach} />;
  return (
    <Screen title={TITLE}>
      <EmptyView
        title="No GPS approach here"
        message="Go back and pick an airport with a numbered runway."
      />
    </Screen>
  );
}

export function GpsTrainerScreen({ route }: ScreenProps<'GpsTrainer'>): ReactElement {
  return (
    <AirportGate ident={route.params.airport} title={TITLE}>
      {(data) => <AirportGpsTrainer key={data.airport.ident} data={data} />}
    </AirportGate>
  );
}
