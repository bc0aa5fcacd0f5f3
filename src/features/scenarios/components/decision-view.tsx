import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { FadeInSection } from '@/components/fade-in-section';
import { IconButton } from '@/components/icon-button';
import { Dialog } from '@/components/dialog';
import { OptionCard } from '@/components/option-card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Decision, Scenario } from '@/content/scenario-schema';
import { createSeededRandom, shuffleItems } from '@/utils/random';

import { SituationPanel } from './situation-panel';

interface DecisionViewProps {
  scenario: Scenario;
  decision: Decision;
  decisionNumber: number;
  onDecide: (choiceIndex: number) => void;
  onRestart: () => void;
}

export function DecisionView({
  scenario,
  decision,
  decisionNumber,
  onDecide,
  onRestart,
}: DecisionViewProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const shuffledChoices = shuffleItems(createSeededRandom(`${scenario.id}-${decision.id}`), [
    ...decision.choices.entries(),
  ]);

  return (
    <Screen
      header="close"
      title={scenario.title}
      headerRight={
        decisionNumber > 1 && (
          <IconButton
            icon={RotateCcw}
            label="Start over"
            onPress={() => setIsConfirmingRestart(true)}
          />
        )
      }
      footer={
        <Button
          label="Decide"
          disabled={selectedIndex === undefined}
          onPress={() => selectedIndex !== undefined && onDecide(selectedIndex)}
        />
      }
    >
      <SituationPanel scenario={scenario} situation={decision.situation} />
      <FadeInSection className="gap-1">
        <Text variant="label" tone="primary">
          Decision {decisionNumber}
        </Text>
        <Text role="heading" variant="subheading">
          {decision.prompt}
        </Text>
      </FadeInSection>
      <FadeInSection index={1} className="gap-2">
        {shuffledChoices.map(([choiceIndex, { text }]) => (
          <OptionCard
            key={text}
            title={text}
            selected={choiceIndex === selectedIndex}
            onPress={() => setSelectedIndex(choiceIndex)}
          />
        ))}
      </FadeInSection>
      <Dialog
        visible={isConfirmingRestart}
        title="Start over?"
        message="Your decisions so far will be cleared."
        confirmLabel="Start over"
        onConfirm={() => {
          setIsConfirmingRestart(false);
          onRestart();
        }}
        onCancel={() => setIsConfirmingRestart(false)}
      />
    </Screen>
  );
}
