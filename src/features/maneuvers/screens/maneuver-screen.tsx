import { type ReactElement, useState } from 'react';

import { Card } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { ErrorView, LoadingView, LockedView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { Maneuver } from '@/content/maneuver-schema';
import { useProAccess } from '@/features/pro';
import type { ScreenProps } from '@/utils/navigation-types';

import { CitedList } from '../components/cited-list';
import { StandardsSection } from '../components/standards-section';
import { FlightThumbnail } from '../drawing/flight-thumbnail';
import { FlightPlayer } from '../player/flight-player';
import { useManeuver } from '../queries';

type Section = 'standards' | 'steps' | 'errors';

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  { value: 'standards', label: 'Standards' },
  { value: 'steps', label: 'Steps' },
  { value: 'errors', label: 'Errors' },
];

function ManeuverContent({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const { isUnlocked, requirePro } = useProAccess('allManeuvers');
  const [section, setSection] = useState<Section>('standards');
  const { id, title, animation } = maneuver;

  if (!maneuver.isFree && !isUnlocked) {
    return (
      <LockedView
        title="Fly the commercial maneuvers"
        message="Pro adds the animation, standards, steps and common errors of all six."
        preview={
          <Card padding="none">
            <FlightThumbnail animation={animation} seed={id} />
          </Card>
        }
        onUnlock={() => requirePro()}
      />
    );
  }
  return (
    <>
      <FlightPlayer title={title} animation={animation} seed={id} />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      <DeferredContent>
        {section === 'standards' ? (
          <StandardsSection standards={maneuver.standards} />
        ) : (
          <CitedList kind={section} items={maneuver[section]} />
        )}
        <Text variant="small" tone="muted" className="text-center">
          The animation is not to scale, and its speeds are examples. Fly the numbers in your own
          aircraft’s handbook.
        </Text>
      </DeferredContent>
    </>
  );
}

export function ManeuverScreen({ route }: ScreenProps<'Maneuver'>): ReactElement {
  const { data: maneuver, isPending, isError, refetch } = useManeuver(route.params.maneuverId);
  return (
    <Screen title={maneuver?.title ?? 'Maneuver'}>
      {isPending && <LoadingView />}
      {isError && (
        <ErrorView message="This maneuver did not load." onRetry={() => void refetch()} />
      )}
      {maneuver && <ManeuverContent key={maneuver.id} maneuver={maneuver} />}
    </Screen>
  );
}
