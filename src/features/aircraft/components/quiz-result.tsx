import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';

import type { Aircraft } from '../catalog';
import type { QuizQuestion } from '../quiz';
import { ResultSaver } from './result-saver';

const PASS_PERCENT = 70;

interface QuizResultProps {
  aircraft: Aircraft;
  startedAt: string;
  questionCount: number;
  missedQuestions: readonly QuizQuestion[];
  onRestart: () => void;
}

export function QuizResult({
  aircraft,
  startedAt,
  questionCount,
  missedQuestions,
  onRestart,
}: QuizResultProps): ReactElement {
  const navigation = useNavigation();
  const correctCount = questionCount - missedQuestions.length;
  const scorePercent = Math.round((100 * correctCount) / questionCount);
  const passed = scorePercent >= PASS_PERCENT;
  return (
    <Screen
      header="close"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label="Quiz again" variant="outline" className="grow" onPress={onRestart} />
          <Button label="Done" className="grow" onPress={navigation.goBack} />
        </View>
      }
    >
      <ResultSaver
        attempt={{
          kind: 'trainer',
          subjectId: `aircraft-quiz/${aircraft.id}`,
          startedAt,
          passed,
          scorePercent,
          details: { title: `${aircraft.name} quiz` },
        }}
      />
      <View className="items-center gap-1">
        <Mascot pose={passed ? 'celebrate' : 'reading'} size={150} halo />
        <Text role="heading" variant="display">{`${correctCount} of ${questionCount}`}</Text>
        <Text tone="muted" className="text-center">
          {passed ? `You know your ${aircraft.name}.` : 'Read these again, then have another go.'}
        </Text>
      </View>
      {missedQuestions.length > 0 && (
        <>
          <SectionLabel title="To review" />
          <ListGroup>
            {missedQuestions.map(({ label, answer }) => (
              <ListRow key={label} variant="plain" title={answer} subtitle={label} />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
