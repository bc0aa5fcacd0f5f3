import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Confetti } from '@/components/confetti';
import { FadeInSection } from '@/components/fade-in-section';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { useProfile } from '@/features/profile';
import type { SavedAttempt } from '@/features/progress';
import { computeScore } from '@/study/scores';
import { formatClockDuration, formatCount } from '@/utils/format';

import type { PlayableQuestion } from '../playable-question';
import { AnswerReviewPager } from './answer-review-pager';

/** The height that the text, tiles, streak card and buttons need below the illustration. */
const CONTENT_HEIGHT = 530;
const MIN_ILLUSTRATION_HEIGHT = 180;
const MAX_ILLUSTRATION_HEIGHT = 300;

interface SessionSummaryProps {
  attempt: SavedAttempt;
  questions: readonly PlayableQuestion[];
  title: string;
  subtitle: string;
  isCelebration: boolean;
  onContinue: () => void;
  /** Shown under the tiles. */
  children?: ReactNode;
}

function SummaryIllustration({ isCelebration }: { isCelebration: boolean }): ReactElement {
  const availableHeight = useWindowDimensions().height - CONTENT_HEIGHT;
  const height = Math.min(
    MAX_ILLUSTRATION_HEIGHT,
    Math.max(MIN_ILLUSTRATION_HEIGHT, availableHeight),
  );
  return (
    <View className="items-center justify-center" style={{ height, paddingTop: height * 0.12 }}>
      <View>
        {isCelebration && <Confetti radius={height * 0.5} />}
        <Mascot pose={isCelebration ? 'celebrate' : 'thinking'} size={height * 0.8} halo />
      </View>
    </View>
  );
}

export function SessionSummary({
  attempt,
  questions,
  title,
  subtitle,
  isCelebration,
  onContinue,
  children,
}: SessionSummaryProps): ReactElement {
  const { language } = useProfile();
  const [isReviewing, setIsReviewing] = useState(false);
  // Android back returns from the review to the summary.
  usePreventRemove(isReviewing, () => setIsReviewing(false));
  const { correctCount, questionCount } = computeScore(attempt.answers);
  const misses = attempt.answers.flatMap((answer) => {
    const question = questions.find(({ id }) => id === answer.questionId);
    return question && !answer.correct ? [{ question, answer }] : [];
  });

  if (isReviewing) {
    return (
      <AnswerReviewPager
        items={misses}
        attemptId={attempt.id}
        language={language}
        onClose={() => setIsReviewing(false)}
      />
    );
  }
  return (
    <Screen
      header="none"
      contentClassName="justify-center"
      footer={
        <>
          {misses.length > 0 && (
            <Button
              variant="outline"
              label={`Review ${formatCount(misses.length, 'miss', 'misses')}`}
              onPress={() => setIsReviewing(true)}
            />
          )}
          <Button label="Continue" onPress={onContinue} />
        </>
      }
    >
      <SummaryIllustration isCelebration={isCelebration} />
      <FadeInSection>
        <Text role="heading" variant="display" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {subtitle}
        </Text>
      </FadeInSection>
      <FadeInSection index={1}>
        <View className="flex-row gap-2 pt-1">
          <StatTile label="XP" tone="warning" icon="high-voltage" value={`+${attempt.xp}`} />
          <StatTile
            label="Correct"
            tone="success"
            icon="bullseye"
            value={`${correctCount}/${questionCount}`}
          />
          <StatTile
            label="Time"
            icon="stopwatch"
            value={formatClockDuration(attempt.durationSec)}
          />
        </View>
      </FadeInSection>
      {children ? <FadeInSection index={2}>{children}</FadeInSection> : null}
    </Screen>
  );
}
