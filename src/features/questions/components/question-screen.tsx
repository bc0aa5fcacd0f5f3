import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

import { QuestionToolsContext } from '../question-tools-context';
import { useQuestionScroll } from '../use-question-scroll';

interface QuestionScreenProps {
  questionIndex: number;
  questionCount: number;
  footer?: ReactNode;
  /** Keeps the choices in view while a sheet takes part of the screen. */
  scrollsToEnd?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of an untimed question: close, progress, count and the app's tools. */
export function QuestionScreen({
  questionIndex,
  questionCount,
  scrollsToEnd = false,
  onClose,
  ...screenProps
}: QuestionScreenProps): ReactElement {
  const tools = useContext(QuestionToolsContext);
  const scrollRef = useQuestionScroll(questionIndex, scrollsToEnd);
  const questionNumber = questionIndex + 1;

  return (
    <Screen
      header="close"
      scrollRef={scrollRef}
      onBack={onClose}
      headerCenter={<ProgressBar label="Progress" value={questionNumber / questionCount} />}
      headerRight={
        <View className="flex-row items-center gap-1 pl-1">
          <Text
            variant="caption"
            weight="extrabold"
            tone="muted"
            tabular
            aria-label={`Question ${questionNumber} of ${questionCount}`}
          >
            {questionNumber}/{questionCount}
          </Text>
          {tools}
        </View>
      }
      {...screenProps}
    />
  );
}
