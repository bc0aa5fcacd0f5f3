import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { BotBubble, UserBubble } from '@/components/chat-bubbles';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { getAcsAreaCode } from '@/content/acs-codes';
import type { OralBank, OralQuestion } from '@/content/oral-schema';
import { SourceLink } from '@/features/library';
import { createKeyPointGrader } from '@/study/grade-key-points';

import { applyAnswer, isSatisfactory, overruleKeyPoint, type Turn } from '../oral-session';
import { useExaminerVoice } from '../use-examiner-voice';
import { AnswerForm } from './answer-form';
import { ExaminerDrawing } from './examiner-drawing';
import { KeyPointList } from './key-point-list';

/** On a shorter screen, or with larger text, the drawing would push the answer's buttons out of view. */
const MIN_DRAWING_WINDOW_HEIGHT = 760;

interface TurnViewProps {
  bank: OralBank;
  question: OralQuestion;
  turn: Turn;
  isSpoken: boolean;
  onChange: (turn: Turn) => void;
}

function getExaminerLine(question: OralQuestion, turn: Turn): string {
  if (turn.phase === 'question') return question.question;
  if (turn.phase === 'followUp') return question.followUp;
  return isSatisfactory(turn) ? 'Good. That’s satisfactory.' : 'Let’s go over that one.';
}

/** One question as a conversation: the answer, the follow-up on a miss, and the grade. */
export function TurnView({
  bank,
  question,
  turn,
  isSpoken,
  onChange,
}: TurnViewProps): ReactElement {
  const { keyPoints, acsCode } = question;
  const { phase, answers, hits } = turn;
  const gradeAnswer = useMemo(() => createKeyPointGrader(bank.equivalents), [bank]);
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_DRAWING_WINDOW_HEIGHT;
  const examinerLine = getExaminerLine(question, turn);
  const repeatLine = useExaminerVoice(examinerLine, isSpoken);
  const area = bank.areas.find(({ code }) => code === getAcsAreaCode(acsCode));
  const hitSummary = `${hits.filter(Boolean).length} of ${keyPoints.length} key points`;

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        {area && <Pill label={area.title} tone="violet" className="shrink" />}
        <Text variant="small" tone="muted">
          {acsCode}
        </Text>
      </View>
      {phase === 'question' && isTallWindow && <ExaminerDrawing pose="thinking" />}
      {answers.map((answer, index) => (
        <View key={index} className="gap-3">
          <BotBubble pose="thinking">
            <Text>{index === 0 ? question.question : question.followUp}</Text>
          </BotBubble>
          <UserBubble text={answer || 'I don’t know.'} />
        </View>
      ))}
      <BotBubble pose={phase === 'graded' && isSatisfactory(turn) ? 'wave' : 'thinking'}>
        {phase !== 'question' && (
          <Text variant="label" tone="muted">
            {phase === 'followUp' ? `Follow-up · ${hitSummary}` : hitSummary}
          </Text>
        )}
        <Text variant="subheading" aria-live="polite">
          {examinerLine}
        </Text>
        {phase !== 'graded' && (
          <Button
            label="Say again"
            icon={Volume2}
            size="small"
            variant="ghost"
            className="self-start"
            onPress={repeatLine}
          />
        )}
      </BotBubble>
      {phase === 'graded' ? (
        <>
          <KeyPointList
            keyPoints={keyPoints}
            hits={hits}
            onOverrule={(index) => onChange(overruleKeyPoint(turn, index))}
          />
          <Text variant="caption" tone="muted" className="text-center">
            Did I grade a point wrong? Tap it to overrule me.
          </Text>
          <SourceLink citation={question.source} />
        </>
      ) : (
        <AnswerForm
          key={phase}
          vocabulary={keyPoints.flatMap(({ phrases }) => phrases)}
          onSubmit={(answer) => onChange(applyAnswer(turn, answer, gradeAnswer(answer, keyPoints)))}
        />
      )}
    </>
  );
}
