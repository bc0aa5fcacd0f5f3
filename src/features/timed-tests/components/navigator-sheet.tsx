import { cx } from 'class-variance-authority';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useThemeColors } from '@/theme/theme-provider';

import {
  countUnanswered,
  listFlaggedIndexes,
  type RunningTest,
  type TestItem,
} from '../running-test';

interface NavigatorCellProps {
  item: TestItem;
  questionNumber: number;
  isCurrent: boolean;
  onPress: () => void;
}

function NavigatorCell({
  item,
  questionNumber,
  isCurrent,
  onPress,
}: NavigatorCellProps): ReactElement {
  const colors = useThemeColors();
  const isAnswered = item.chosenKey !== null;
  const restingBorder = isAnswered ? 'border-primary' : 'border-border';
  return (
    <Pressable
      role="button"
      aria-label={`Question ${questionNumber}, ${isAnswered ? 'answered' : 'unanswered'}${item.isFlagged ? ', flagged' : ''}`}
      aria-selected={isCurrent}
      // Six cells of `w-1/6` (16.666667%) exceed a row in Yoga, which wraps the last one.
      className="w-[16.66%] p-1 active:opacity-60"
      onPress={onPress}
    >
      <View
        className={cx(
          'min-h-11 items-center justify-center rounded-xl border-2',
          isAnswered && 'bg-primary',
          isCurrent ? 'border-foreground' : restingBorder,
        )}
      >
        <Text variant="strong" onFill={isAnswered ? 'primary' : undefined} tabular>
          {questionNumber}
        </Text>
      </View>
      {item.isFlagged && (
        <View className="absolute right-0 top-0 rounded-full bg-warning p-1">
          <Icon icon={Flag} size={12} color={colors.warning.onFill} />
        </View>
      )}
    </Pressable>
  );
}

interface NavigatorSheetProps {
  test: RunningTest;
  visible: boolean;
  onClose: () => void;
  onSelect: (questionIndex: number) => void;
  /** Called after the sheet has closed, so that a dialog can open. */
  onFinish: () => void;
}

export function NavigatorSheet({
  test,
  visible,
  onClose,
  onSelect,
  onFinish,
}: NavigatorSheetProps): ReactElement {
  const shouldFinish = useRef(false);
  const unansweredCount = countUnanswered(test);

  function requestFinish(): void {
    shouldFinish.current = true;
    onClose();
  }

  function handleDismissed(): void {
    if (shouldFinish.current) onFinish();
    shouldFinish.current = false;
  }

  return (
    <Sheet
      visible={visible}
      title="Questions"
      footer={<Button label="Finish test" onPress={requestFinish} />}
      onClose={onClose}
      onDismissed={handleDismissed}
    >
      <View className="flex-row flex-wrap gap-2">
        <Pill tone="primary" label={`${test.items.length - unansweredCount} answered`} />
        <Pill label={`${unansweredCount} unanswered`} />
        <Pill tone="warning" icon={Flag} label={`${listFlaggedIndexes(test).length} flagged`} />
      </View>
      <View className="-mx-1 flex-row flex-wrap">
        {test.items.map((item, index) => (
          <NavigatorCell
            key={item.questionId}
            item={item}
            questionNumber={index + 1}
            isCurrent={index === test.currentIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </Sheet>
  );
}
