import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FadeInSection } from '@/components/fade-in-section';
import { IconTile } from '@/components/icon-tile';
import { OptionCard } from '@/components/option-card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SourceLink } from '@/features/library';
import { useServices } from '@/services/services-context';

import type { GameRound } from '../daily-rounds';
import { RoundMarks } from './round-marks';

const KIND_APPEARANCES = {
  legal: { title: 'Legal or not?', icon: 'balance-scale', tone: 'warning' },
  number: { title: 'Name the number', icon: 'input-numbers', tone: 'primary' },
} as const;

interface RoundViewProps {
  round: GameRound;
  results: boolean[];
  chosenIndex: number | undefined;
  isLastRound: boolean;
  onAnswer: (choiceIndex: number) => Promise<void>;
  onContinue: () => void;
  onClose: () => void;
}

export function RoundView({
  round,
  results,
  chosenIndex,
  isLastRound,
  onAnswer,
  onContinue,
  onClose,
}: RoundViewProps): ReactElement {
  const { haptics } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { item, choices, correctIndex } = round;
  const { title, icon, tone } = KIND_APPEARANCES[item.kind];
  const isAnswered = chosenIndex !== undefined;
  const resultTone = chosenIndex === correctIndex ? 'success' : 'danger';

  async function submitAnswer(choiceIndex: number): Promise<void> {
    haptics.play(choiceIndex === correctIndex ? 'success' : 'error');
    setIsSaving(true);
    await onAnswer(choiceIndex);
    setIsSaving(false);
  }

  function getResult(choiceIndex: number): 'correct' | 'incorrect' | undefined {
    if (isAnswered && choiceIndex === correctIndex) return 'correct';
    return choiceIndex === chosenIndex ? 'incorrect' : undefined;
  }

  return (
    <Screen
      header="close"
      headerCenter={<RoundMarks results={results} />}
      onBack={onClose}
      scrollRef={scrollRef}
      footer={
        isAnswered && (
          <Button
            label={isLastRound ? 'See result' : 'Next round'}
            tone={resultTone}
            onPress={onContinue}
          />
        )
      }
    >
      <FadeInSection>
        <Card className="items-center gap-2">
          <IconTile icon={icon} tone={tone} size={72} />
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          <Text role="heading" variant="heading" className="text-center">
            {item.prompt}
          </Text>
        </Card>
      </FadeInSection>
      <View className="gap-2">
        {choices.map((choice, choiceIndex) => (
          <OptionCard
            key={choice}
            title={choice}
            result={getResult(choiceIndex)}
            disabled={isAnswered || isSaving}
            onPress={() => void submitAnswer(choiceIndex)}
          />
        ))}
      </View>
      {isAnswered && (
        <View className="gap-2" onLayout={() => scrollRef.current?.scrollToEnd()}>
          <Card role="alert" tone={resultTone} padding="compact" className="gap-1">
            <Text variant="subheading" tone={resultTone}>
              {resultTone === 'success' ? 'Correct' : 'Not quite'}
            </Text>
            <Text>{item.rule}</Text>
          </Card>
          <SourceLink citation={item.source} />
        </View>
      )}
    </Screen>
  );
}
