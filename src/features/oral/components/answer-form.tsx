import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { VoiceAnswerField } from '@/components/voice-answer-field';

import { MAX_ANSWER_LENGTH } from '../oral-session';

interface AnswerFormProps {
  vocabulary: string[];
  /** Receives an empty answer for "I don't know". */
  onSubmit: (answer: string) => void;
}

export function AnswerForm({ vocabulary, onSubmit }: AnswerFormProps): ReactElement {
  const [answer, setAnswer] = useState('');
  const trimmedAnswer = answer.trim();
  return (
    <View className="gap-3">
      <VoiceAnswerField
        label="Your answer"
        value={answer}
        onChangeText={setAnswer}
        vocabulary={vocabulary}
        maxLength={MAX_ANSWER_LENGTH}
      />
      {trimmedAnswer === '' ? (
        <Button label="I don’t know" variant="ghost" onPress={() => onSubmit('')} />
      ) : (
        <Button label="That’s my answer" onPress={() => onSubmit(trimmedAnswer)} />
      )}
    </View>
  );
}
