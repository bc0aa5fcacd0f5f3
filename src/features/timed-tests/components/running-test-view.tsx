import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useContext, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Course } from '@/content/course-schema';
import { QuestionToolsContext, QuestionView, useQuestionScroll } from '@/features/questions';

import {
  countUnanswered,
  listFlaggedIndexes,
  type RunningTest,
  updateCurrentItem,
} from '../running-test';
import { readTestClock } from '../test-clock';
import { NavigatorSheet } from './navigator-sheet';
import { TimerPill } from './timer-pill';

type Overlay = 'navigator' | 'submit' | 'leave';

interface RunningTestViewProps {
  course: Course;
  test: RunningTest;
  onChange: (test: RunningTest) => void;
}

/** One question at a time, in English, with no feedback. */
export function RunningTestView({ course, test, onChange }: RunningTestViewProps): ReactElement {
  const navigation = useNavigation();
  const tools = useContext(QuestionToolsContext);
  const [overlay, setOverlay] = useState<Overlay>();
  const closeOverlay = (): void => setOverlay(undefined);
  // Android back and the iOS back swipe get the same warning as the close button.
  usePreventRemove(overlay !== 'leave', () => setOverlay('leave'));

  const { items, currentIndex } = test;
  const item = items[currentIndex];
  const question = item && course.questions[item.questionId];
  const isLast = currentIndex === items.length - 1;
  const unansweredCount = countUnanswered(test);
  const flaggedCount = listFlaggedIndexes(test).length;
  const scrollRef = useQuestionScroll(currentIndex);

  function showQuestion(questionIndex: number): void {
    closeOverlay();
    onChange({ ...test, currentIndex: questionIndex });
  }

  return (
    <Screen
      header="close"
      scrollRef={scrollRef}
      onBack={() => setOverlay('leave')}
      headerCenter={<TimerPill test={test} className="self-start" />}
      headerRight={
        <View className="flex-row gap-1">
          {tools}
          <IconButton
            icon={Flag}
            label={item?.isFlagged ? 'Remove flag' : 'Flag for review'}
            variant={item?.isFlagged ? 'filled' : 'plain'}
            tone={item?.isFlagged ? 'warning' : 'neutral'}
            onPress={() =>
              onChange(
                updateCurrentItem(
                  test,
                  { isFlagged: !item?.isFlagged },
                  readTestClock(test.attemptId),
                ),
              )
            }
          />
        </View>
      }
      footer={
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={ChevronLeft}
            label="Previous question"
            variant="outline"
            disabled={currentIndex === 0}
            onPress={() => showQuestion(currentIndex - 1)}
          />
          <IconButton
            icon={LayoutGrid}
            label="All questions"
            variant="outline"
            onPress={() => setOverlay('navigator')}
          />
          <Button
            label={isLast ? 'Finish test' : 'Next'}
            className="flex-1"
            onPress={() => (isLast ? setOverlay('submit') : showQuestion(currentIndex + 1))}
          />
        </View>
      }
    >
      <View className="flex-row items-center gap-3">
        <Text variant="label" tone="muted" tabular>
          Question {currentIndex + 1} of {items.length}
        </Text>
        <ProgressBar
          label="Answered"
          height={8}
          className="flex-1"
          value={1 - unansweredCount / items.length}
        />
      </View>
      {question ? (
        <QuestionView
          key={question.id}
          question={question}
          language="en"
          shuffleSeed={test.attemptId}
          chosenKey={item.chosenKey}
          onChoose={(chosenKey) =>
            onChange(updateCurrentItem(test, { chosenKey }, readTestClock(test.attemptId)))
          }
        />
      ) : (
        <Notice message="An update withdrew this question. Go on to the next one." />
      )}
      <NavigatorSheet
        test={test}
        visible={overlay === 'navigator'}
        onClose={closeOverlay}
        onSelect={showQuestion}
        onFinish={() => setOverlay('submit')}
      />
      <Dialog
        visible={overlay === 'submit'}
        pose="thinking"
        title="Submit your test?"
        message={
          unansweredCount > 0
            ? `${unansweredCount} unanswered and ${flaggedCount} flagged. An unanswered question counts as wrong.`
            : `You answered every question and flagged ${flaggedCount || 'none'}.`
        }
        confirmLabel="Submit"
        cancelLabel="Keep working"
        onConfirm={() => onChange({ ...test, submittedAtMs: readTestClock(test.attemptId) })}
        onCancel={closeOverlay}
      />
      <Dialog
        visible={overlay === 'leave'}
        title="Leave the test?"
        message="Your answers are saved, but the clock keeps running. The test is submitted when time is up."
        confirmLabel="Leave"
        cancelLabel="Keep working"
        onConfirm={() => navigation.goBack()}
        onCancel={closeOverlay}
      />
    </Screen>
  );
}
