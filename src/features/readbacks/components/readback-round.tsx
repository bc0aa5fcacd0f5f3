import Ear from 'lucide-react-native/icons/ear';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Screen } from '@/components/screen';
import { TrainingBanner } from '@/components/training-banner';
import { VoiceAnswerField } from '@/components/voice-answer-field';
import type { CallPattern } from '@/content/readback-schema';
import {
  ContinueButton,
  Debrief,
  RadioCallCard,
  RoundProgress,
  scoreRound,
  useRound,
  type Round,
  type TrainerSession,
} from '@/features/trainers';
import { createSeededRandom } from '@/utils/random';

import type { ReadbackAirport } from '../call-values';
import { createRoundCalls, type Call } from '../create-calls';
import { describeGrade, gradeReadback } from '../grade-readback';
import { ReadbackFeedback } from './readback-feedback';

const MAX_READBACK_LENGTH = 400;
const EXPLANATION =
  'Read back every altitude, heading, runway assignment and hold-short instruction in the order given, and always include your call sign. The readback is how the controller catches a misheard number.';

interface CallViewProps {
  call: Call;
  round: Round;
  isListenOnly: boolean;
  onToggleListenOnly: () => void;
}

function CallView({ call, round, isListenOnly, onToggleListenOnly }: CallViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [transcript, setTranscript] = useState('');
  const isAnswered = round.check !== undefined;

  // iOS does not scroll a multiline field out from under the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function checkReadback(): void {
    const grade = gradeReadback(call, transcript);
    round.recordCheck({ title: call.text, passed: grade.passed, detail: describeGrade(grade) });
  }

  return (
    <Screen
      header="close"
      scrollRef={scrollRef}
      headerCenter={<RoundProgress round={round} />}
      footer={
        isAnswered ? (
          <ContinueButton round={round} />
        ) : (
          <Button label="Check" disabled={transcript.trim() === ''} onPress={checkReadback} />
        )
      }
    >
      <TrainingBanner />
      <RadioCallCard
        facility={call.facility}
        text={isListenOnly && !isAnswered ? 'Listen, then read it back.' : call.text}
        spokenText={call.spokenText}
      />
      {isAnswered ? (
        <ReadbackFeedback grade={gradeReadback(call, transcript)} transcript={transcript} />
      ) : (
        <>
          <VoiceAnswerField
            label="Your readback"
            value={transcript}
            onChangeText={setTranscript}
            vocabulary={call.vocabulary}
            maxLength={MAX_READBACK_LENGTH}
          />
          <View className="items-center">
            <Chip
              label="Listen only"
              icon={Ear}
              tone="violet"
              selected={isListenOnly}
              onPress={onToggleListenOnly}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

interface ReadbackRoundProps {
  patterns: CallPattern[];
  site: ReadbackAirport;
  /** The prefix of the call sign. */
  make: string;
  session: TrainerSession;
}

export function ReadbackRound({ patterns, site, make, session }: ReadbackRoundProps): ReactElement {
  const [calls] = useState(() =>
    createRoundCalls(patterns, site, make, createSeededRandom(session.id)),
  );
  const [isListenOnly, setIsListenOnly] = useState(false);
  const round = useRound(calls.length);
  const call = calls[round.problemIndex];
  return call ? (
    <CallView
      key={round.problemIndex}
      call={call}
      round={round}
      isListenOnly={isListenOnly}
      onToggleListenOnly={() => setIsListenOnly(!isListenOnly)}
    />
  ) : (
    <Debrief
      trainerId="readbacks"
      session={session}
      result={scoreRound(round.checks)}
      explanation={EXPLANATION}
    />
  );
}
