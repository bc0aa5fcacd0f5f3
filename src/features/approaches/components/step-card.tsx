import MessageCircle from 'lucide-react-native/icons/message-circle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Stat } from '@/components/stat';
import { Text } from '@/components/text';

import type { Step } from '../steps/wording';

interface StepCardProps {
  step: Step;
  stepIndex: number;
  stepCount: number;
}

export function StepCard({ step, stepIndex, stepCount }: StepCardProps): ReactElement {
  const stats = Object.entries({
    Course: step.course,
    Altitude: step.altitude,
    Distance: step.distance,
  });
  return (
    <Card padding="compact" className="gap-2">
      <View>
        <Text variant="label" tone="magenta">
          {`${step.segmentLabel} · ${stepIndex + 1} of ${stepCount}`}
        </Text>
        <Text role="heading" aria-live="polite" variant="heading">
          {step.title}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-6">
        {stats.map(([label, value]) => value && <Stat key={label} label={label} value={value} />)}
      </View>
      <Text>{step.instruction}</Text>
      <Notice tone="teal" icon={SlidersHorizontal} title="Set" message={step.setup} />
      <Notice tone="violet" icon={MessageCircle} title="Say" message={`“${step.call}”`} />
    </Card>
  );
}
