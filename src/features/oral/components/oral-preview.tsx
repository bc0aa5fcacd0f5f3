import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BotBubble } from '@/components/chat-bubbles';
import { Text } from '@/components/text';
import type { OralQuestion } from '@/content/oral-schema';

import { ExaminerDrawing } from './examiner-drawing';

/** What a free user sees of the mock oral: one of their course's questions. */
export function OralPreview({ question }: { question: OralQuestion | undefined }): ReactElement {
  return (
    <View className="gap-4">
      <ExaminerDrawing pose="wave" />
      {question && (
        <BotBubble pose="thinking">
          <Text variant="strong">{question.question}</Text>
        </BotBubble>
      )}
    </View>
  );
}
