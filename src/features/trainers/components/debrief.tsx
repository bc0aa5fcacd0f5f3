import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { ResultSaver } from '@/features/aircraft';
import { SourceLink } from '@/features/library';

import { TRAINERS, type TrainerId } from '../catalog';
import type { TrainerResult } from '../results';
import type { TrainerSession } from '../use-trainer-session';

interface DebriefProps {
  trainerId: TrainerId;
  session: TrainerSession;
  result: TrainerResult;
  explanation: string;
  /** The map of the flight. */
  children?: ReactNode;
}

/** Shows a session's result and saves it as an attempt. */
export function Debrief({
  trainerId,
  session,
  result,
  explanation,
  children,
}: DebriefProps): ReactElement {
  const { title, source } = TRAINERS[trainerId];
  const { passed, scorePercent, checks } = result;

  const tone = passed ? 'success' : 'danger';

  return (
    <Screen title={title} footer={<Button label="Practice again" onPress={session.restart} />}>
      <ResultSaver
        attempt={{
          kind: 'trainer',
          subjectId: trainerId,
          startedAt: session.startedAt,
          passed,
          scorePercent,
          details: { title },
        }}
      />
      <Card tone={tone} className="flex-row items-center">
        <View className="flex-1">
          <Text role="heading" variant="heading" tone={tone}>
            {passed ? 'Passed' : 'Not yet'}
          </Text>
          <Text variant="score" tone={tone}>{`${scorePercent}%`}</Text>
        </View>
        <Mascot pose={passed ? 'celebrate' : 'thinking'} size={96} />
      </Card>
      {children && (
        <Card padding="none" className="h-60">
          {children}
        </Card>
      )}
      <ListGroup>
        {checks.map((check, index) => (
          <ListRow
            key={index}
            variant="plain"
            icon={check.passed ? Check : X}
            tone={check.passed ? 'success' : 'danger'}
            title={check.title}
            subtitle={`${check.passed ? '' : 'Missed. '}${check.detail}`}
          />
        ))}
      </ListGroup>
      <SectionLabel title="How it works" />
      <Text>{explanation}</Text>
      <SourceLink citation={source} />
    </Screen>
  );
}
