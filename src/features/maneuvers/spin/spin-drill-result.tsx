import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { SpinDrillQuestion } from '@/content/maneuver-schema';
import type { Answer } from '@/features/progress';

interface SpinDrillResultProps {
  questions: SpinDrillQuestion[];
  /** In the order of `questions`. */
  answers: Answer[];
  onRestart: () => void;
}

export function SpinDrillResult({
  questions,
  answers,
  onRestart,
}: SpinDrillResultProps): ReactElement {
  const navigation = useNavigation();
  const correctCount = answers.filter(({ correct }) => correct).length;
  const isPerfect = correctCount === questions.length;
  return (
    <Screen
      header="close"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label="Drill again" variant="outline" className="grow" onPress={onRestart} />
          <Button label="Done" className="grow" onPress={navigation.goBack} />
        </View>
      }
    >
      <View className="items-center gap-1">
        <Mascot pose={isPerfect ? 'celebrate' : 'thinking'} size={150} halo />
        <Text
          role="heading"
          variant="title"
        >{`${correctCount} of ${questions.length} correct`}</Text>
        <Text
          tone="muted"
          className="text-center"
        >{`${isPerfect ? 'Recovered!' : 'Go again until it is automatic.'} Power, ailerons, rudder, elevator.`}</Text>
      </View>
      <ListGroup>
        {questions.map(({ id, prompt, answer }, index) => {
          const isCorrect = answers[index]?.correct;
          return (
            <ListRow
              key={id}
              variant="plain"
              icon={isCorrect ? Check : X}
              tone={isCorrect ? 'success' : 'danger'}
              title={answer}
              subtitle={isCorrect ? prompt : `Missed. ${prompt}`}
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}
