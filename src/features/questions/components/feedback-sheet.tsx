import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { ChoiceKey } from '@/content/study-schema';
import { slideSpring } from '@/theme/motion';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses } from '@/theme/tone-classes';

import { type Language, localizeText, type PlayableQuestion } from '../playable-question';
import { QUESTION_LABELS } from '../question-labels';
import { AnswerExplanation } from './answer-explanation';
import { QuestionActions } from './question-actions';

const MAX_HEIGHT_FRACTION = 0.68;

const VERDICTS = {
  correct: {
    tone: 'success',
    icon: Check,
    title: QUESTION_LABELS.correct,
    action: QUESTION_LABELS.continue,
  },
  incorrect: {
    tone: 'danger',
    icon: X,
    title: QUESTION_LABELS.incorrect,
    action: QUESTION_LABELS.gotIt,
  },
} as const;

interface FeedbackSheetProps {
  question: PlayableQuestion;
  chosenKey: ChoiceKey | null;
  language: Language;
  onContinue: () => void;
}

/**
 * Part of the screen's layout rather than a modal, so the question above it still scrolls and
 * the sheet is still there after a visit to the Library.
 */
export function FeedbackSheet({
  question,
  chosenKey,
  language,
  onContinue,
}: FeedbackSheetProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { tone, icon, title, action } =
    VERDICTS[chosenKey === question.correctKey ? 'correct' : 'incorrect'];
  const titleText = localizeText(title, language);

  const offsetY = useSharedValue(maxHeight / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => {
    offsetY.set(withSpring(0, { ...slideSpring, overshootClamping: true }));
    AccessibilityInfo.announceForAccessibility(titleText);
  }, [offsetY, titleText]);

  return (
    // Screen already pads the bottom inset, so the sheet overlaps that padding.
    <Animated.View style={[{ marginTop: -insets.bottom }, slideStyle]}>
      <View
        className="w-full max-w-content gap-2 self-center rounded-t-banner border-2 border-b-0 border-border bg-card px-4 pt-3"
        style={{ maxHeight, paddingBottom: insets.bottom + 12 }}
      >
        <View className="flex-row items-center gap-3">
          <View
            className={cx('h-9 w-9 items-center justify-center rounded-full', fillClasses[tone])}
          >
            <Icon icon={icon} color={colors[tone].onFill} />
          </View>
          <Text role="heading" variant="heading" weight="black" tone={tone} className="flex-1">
            {titleText}
          </Text>
          <QuestionActions question={question} />
        </View>
        <ScrollView alwaysBounceVertical={false} persistentScrollbar>
          <AnswerExplanation question={question} chosenKey={chosenKey} language={language} />
        </ScrollView>
        <Button
          label={localizeText(action, language)}
          tone={tone}
          className="mt-1"
          onPress={onContinue}
        />
      </View>
    </Animated.View>
  );
}
