import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { IconButton } from '@/components/icon-button';
import { useMapSize } from '@/components/local-map/use-map-size';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TrainingBanner } from '@/components/training-banner';

import { isPracticeApproach } from '../practice-approach';
import { buildRoute } from '../route/build-route';
import { createRouteTimeline } from '../route/route-timeline';
import { buildSteps } from '../steps/build-steps';
import type { StepContext } from '../steps/wording';
import { useStepPlayback } from '../use-step-playback';
import { DataSourceNote } from './data-source-note';
import { PlanView } from './plan-view';
import { PlaybackControls } from './playback-controls';
import { ProfileView } from './profile-view';
import { StepCard } from './step-card';
import { getDefaultTransitionName, TransitionChips } from './transition-chips';
import { UnpublishedNotice } from './unpublished-notice';

const PROFILE_HEIGHT = 96;
/** Leaves the step's instruction in view under the drawings. */
const RESERVED_HEIGHT = 600;

export function ApproachPlayer({ data, approach }: StepContext): ReactElement {
  const [transitionName, setTransitionName] = useState(getDefaultTransitionName(approach));
  const [isZoomed, setIsZoomed] = useState(false);
  const planSize = useMapSize(RESERVED_HEIGHT);
  const route = useMemo(
    () => buildRoute(data, approach, transitionName),
    [data, approach, transitionName],
  );
  const steps = useMemo(() => buildSteps(route, { data, approach }), [route, data, approach]);
  const timeline = useMemo(() => createRouteTimeline(route), [route]);
  const playback = useStepPlayback(steps);
  const { stepIndex, progress } = playback;
  const step = steps[stepIndex];
  // The briefing is step 0, so a step's leg is at the index before it.
  const activeLeg = route[stepIndex - 1];
  const framedLegs = useMemo(
    () => (isZoomed ? route.slice(Math.max(0, stepIndex - 2), Math.max(2, stepIndex)) : route),
    [isZoomed, route, stepIndex],
  );
  const isPractice = isPracticeApproach(approach);
  const viewProps = { data, route, framedLegs, activeLeg, timeline, progress };

  return (
    <Screen
      headerCenter={
        <View>
          <Text
            variant="label"
            tone={isPractice ? 'streak' : 'muted'}
            numberOfLines={1}
          >{`${data.airport.ident} · ${isPractice ? 'Unpublished' : data.airport.name}`}</Text>
          <Text role="heading" variant="subheading">
            {approach.name}
          </Text>
        </View>
      }
      headerRight={
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Show the whole approach' : 'Zoom to this step'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
      footer={<PlaybackControls playback={playback} stepCount={steps.length} />}
    >
      <TrainingBanner />

      <TransitionChips
        approach={approach}
        value={transitionName}
        onChange={(name) => {
          setTransitionName(name);
          playback.selectStep(0);
        }}
      />
      <Card padding="none">
        <PlanView {...viewProps} size={planSize} />
        <View style={{ height: PROFILE_HEIGHT }}>
          <DeferredContent>
            <ProfileView {...viewProps} size={{ width: planSize.width, height: PROFILE_HEIGHT }} />
          </DeferredContent>
        </View>
      </Card>
      {step && <StepCard step={step} stepIndex={stepIndex} stepCount={steps.length} />}
      {isPractice ? <UnpublishedNotice /> : <DataSourceNote />}
    </Screen>
  );
}
