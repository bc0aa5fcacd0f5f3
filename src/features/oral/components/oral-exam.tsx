import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { OralBank } from '@/content/oral-schema';
import { useLocalValue } from '@/sync';

import { findQuestion } from '../oral-results';
import type { OralSession, Turn } from '../oral-session';
import { isExaminerMuted } from '../stored-state';
import { TurnView } from './turn-view';

interface OralExamProps {
  bank: OralBank;
  session: OralSession;
  isSaving: boolean;
  onChange: (session: OralSession) => void;
  onFinish: () => void;
  onLeave: () => void;
}

export function OralExam({
  bank,
  session,
  isSaving,
  onChange,
  onFinish,
  onLeave,
}: OralExamProps): ReactElement {
  const { turns, turnIndex } = session;
  const turn = turns[turnIndex];
  const question = turn && findQuestion(bank, turn);
  const phase = turn?.phase;
  const gradedCount = turns.filter((other) => other.phase === 'graded').length;
  const isLastTurn = turnIndex === turns.length - 1;
  const [isMuted, setIsMuted] = useLocalValue(isExaminerMuted);
  const [isExitOpen, setIsExitOpen] = useState(false);
  const exitAction = useRef<() => void>(undefined);
  const scrollRef = useRef<ScrollView>(null);

  // The newest part of the conversation, and the answer's buttons, are at the end.
  useEffect(() => {
    const scrollToEnd = (): void => scrollRef.current?.scrollToEnd();
    const frameId = requestAnimationFrame(() =>
      phase === 'question' ? scrollRef.current?.scrollTo({ y: 0, animated: false }) : scrollToEnd(),
    );
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEnd);
    return () => {
      cancelAnimationFrame(frameId);
      subscription.remove();
    };
  }, [phase, turnIndex]);

  function replaceTurn(changed: Turn): void {
    onChange({ ...session, turns: turns.map((other) => (other === turn ? changed : other)) });
  }

  function closeExitSheet(action?: () => void): void {
    exitAction.current = action;
    setIsExitOpen(false);
  }

  return (
    <Screen
      header="close"
      onBack={() => setIsExitOpen(true)}
      scrollRef={scrollRef}
      headerCenter={<ProgressBar label="Progress" value={gradedCount / turns.length} />}
      headerRight={
        <View className="flex-row items-center gap-1">
          <Text variant="caption" weight="extrabold" tone="muted" tabular>
            {`${turnIndex + 1}/${turns.length}`}
          </Text>
          <IconButton
            icon={isMuted ? VolumeX : Volume2}
            label={isMuted ? 'Unmute the examiner' : 'Mute the examiner'}
            onPress={() => setIsMuted(!isMuted)}
          />
        </View>
      }
      footer={
        phase === 'graded' && (
          <Button
            label={isLastTurn ? 'See my debrief' : 'Next question'}
            loading={isSaving}
            onPress={
              isLastTurn ? onFinish : () => onChange({ ...session, turnIndex: turnIndex + 1 })
            }
          />
        )
      }
    >
      {turn && question && (
        <TurnView
          key={question.id}
          bank={bank}
          question={question}
          turn={turn}
          isSpoken={isMuted !== undefined && !isMuted}
          onChange={replaceTurn}
        />
      )}
      <Sheet
        visible={isExitOpen}
        title="Need a break?"
        onClose={() => closeExitSheet()}
        onDismissed={() => exitAction.current?.()}
      >
        <Text tone="muted">{`You’ve finished ${gradedCount} of ${turns.length} questions. Your place is kept on this phone.`}</Text>
        <Button label="Continue later" onPress={() => closeExitSheet(onLeave)} />
        <Button
          label={gradedCount > 0 ? 'End and debrief' : 'End the oral'}
          variant="outline"
          onPress={() => closeExitSheet(onFinish)}
        />
      </Sheet>
    </Screen>
  );
}
