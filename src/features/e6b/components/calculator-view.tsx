import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Stat } from '@/components/stat';
import { Text } from '@/components/text';

import { DiagramView } from '../diagrams/diagram-view';
import { evaluateCalculator, type InputTexts } from '../evaluate-calculator';
import type { Calculator, Diagram } from '../tool';
import { CalculatorInput } from './calculator-input';
import { WorkingCard } from './working-card';

interface CalculatorViewProps {
  calculator: Calculator;
  initialTexts: InputTexts;
  onChange: (texts: InputTexts) => void;
}

function findDiagram(calculator: Calculator, texts: InputTexts): Diagram | undefined {
  const { outcome } = evaluateCalculator(calculator, texts);
  return 'errorMessage' in outcome ? undefined : outcome.diagram;
}

export function CalculatorView({
  calculator,
  initialTexts,
  onChange,
}: CalculatorViewProps): ReactElement {
  const [texts, setTexts] = useState(initialTexts);
  // The last diagram stays while an input is incomplete, so the fields do not move under the finger.
  const [diagram, setDiagram] = useState(
    () => findDiagram(calculator, texts) ?? calculator.emptyDiagram ?? findDiagram(calculator, {}),
  );
  const { errorsByKey, outcome } = evaluateCalculator(calculator, texts);

  function changeText(key: string, text: string): void {
    const nextTexts = { ...texts, [key]: text };
    setTexts(nextTexts);
    setDiagram(findDiagram(calculator, nextTexts) ?? diagram);
    onChange(nextTexts);
  }

  return (
    <>
      <Card padding="compact" className="gap-3">
        {diagram && (
          <View className={'errorMessage' in outcome ? 'opacity-40' : 'opacity-100'}>
            <DiagramView diagram={diagram} />
          </View>
        )}
        <View aria-live="polite" className="min-h-11 justify-center">
          {'errorMessage' in outcome ? (
            <Notice tone="warning" message={outcome.errorMessage} />
          ) : (
            <View className="flex-row flex-wrap gap-2 px-1">
              {outcome.results.map(({ label, value, tone = 'primary' }, index) => (
                <Stat key={index} label={label} value={value} tone={tone} className="grow" />
              ))}
            </View>
          )}
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-3">
        {Object.entries(calculator.inputs).map(([key, input]) => (
          <CalculatorInput
            key={key}
            input={input}
            text={texts[key] ?? input.initialText}
            error={errorsByKey[key]}
            onChange={(text) => changeText(key, text)}
          />
        ))}
      </View>
      {'steps' in outcome && <WorkingCard steps={outcome.steps} />}
      {calculator.note ? (
        <Text variant="caption" tone="muted">
          {calculator.note}
        </Text>
      ) : null}
    </>
  );
}
