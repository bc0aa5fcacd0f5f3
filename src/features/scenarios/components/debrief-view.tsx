import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot, type MascotPose } from '@/components/mascot';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { Ending, Scenario } from '@/content/scenario-schema';
import { SourceLink } from '@/features/library';
import type { Tone } from '@/theme/colors';

import { ATTITUDES } from '../attitudes';
import { findDominantAttitude, type RunStep } from '../scenario-run';

const OUTCOMES: Record<Ending['outcome'], { label: string; tone: Tone; pose: MascotPose }> = {
  safe: { label: 'Safe outcome', tone: 'success', pose: 'celebrate' },
  'close-call': { label: 'Close call', tone: 'warning', pose: 'thinking' },
  violation: { label: 'Rule broken', tone: 'streak', pose: 'reading' },
  accident: { label: 'Accident', tone: 'danger', pose: 'sad' },
};

function AttitudeCard({ scenario, steps }: { scenario: Scenario; steps: RunStep[] }): ReactElement {
  const shownAttitude = findDominantAttitude(steps);
  const { name, thought, antidote } = ATTITUDES[shownAttitude ?? scenario.attitude];
  return (
    <Card tone="violet" className="gap-1">
      <Text variant="label" tone="violet">
        {shownAttitude ? 'Your hazardous attitude' : 'The attitude you resisted'}
      </Text>
      <Text variant="heading">
        {name}: “{thought}”
      </Text>
      <Text>Antidote: {antidote}</Text>
    </Card>
  );
}

function StepReview({
  scenario,
  step,
  stepNumber,
}: {
  scenario: Scenario;
  step: RunStep;
  stepNumber: number;
}): ReactElement {
  const { decision, choice } = step;
  const lesson = scenario.lessons.find(({ id }) => id === decision.lesson);
  const soundChoice = decision.choices.find(({ attitude }) => !attitude);
  return (
    <Card padding="compact" className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="label" tone="muted">
          Decision {stepNumber}
        </Text>
        <Pill
          label={choice.attitude ? ATTITUDES[choice.attitude].name : 'Sound'}
          tone={choice.attitude ? 'danger' : 'success'}
        />
      </View>
      <Text variant="caption" tone="muted">
        {decision.prompt}
      </Text>
      <Text variant="strong">{choice.text}</Text>
      {choice.attitude && (
        <Text variant="strong" tone="success">
          Better: {soundChoice?.text}
        </Text>
      )}
      {lesson && <Text>{lesson.text}</Text>}
      {lesson && <SourceLink citation={lesson.source} />}
    </Card>
  );
}

interface DebriefViewProps {
  scenario: Scenario;
  steps: RunStep[];
  ending: Ending;
  onRestart: () => void;
}

export function DebriefView({
  scenario,
  steps,
  ending,
  onRestart,
}: DebriefViewProps): ReactElement {
  const navigation = useNavigation();
  const { label, tone, pose } = OUTCOMES[ending.outcome];
  return (
    <Screen
      header="close"
      title="Debrief"
      footer={
        <View className="flex-row gap-2">
          <Button label="Fly again" variant="outline" onPress={onRestart} />
          <Button label="Done" className="flex-1" onPress={() => navigation.goBack()} />
        </View>
      }
    >
      <GradientBanner
        tone={tone}
        overline={label}
        title={ending.title}
        subtitle={ending.text}
        illustration={<Mascot pose={pose} size={104} />}
      />
      <AttitudeCard scenario={scenario} steps={steps} />
      <SourceLink citation={scenario.attitudeSource} />
      <SectionLabel title="Your decisions" />
      {steps.map((step, index) => (
        <StepReview key={step.decision.id} scenario={scenario} step={step} stepNumber={index + 1} />
      ))}
    </Screen>
  );
}
