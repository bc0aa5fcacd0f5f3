import type { ReactElement } from 'react';
import { z } from 'zod';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { LoadingView } from '@/components/state-views';
import { defineLocalValue, useLocalValue } from '@/sync';

import type { Tool } from '../tool';
import { CalculatorView } from './calculator-view';

const e6bState = defineLocalValue({
  name: 'e6b',
  schema: z.object({
    labelsByToolId: z.record(z.string(), z.string().optional()),
    textsByCalculatorKey: z.record(z.string(), z.record(z.string(), z.string().optional())),
  }),
});

/** One tool, with the calculator and inputs that were last used. The parent scrolls. */
export function ToolView({ tool }: { tool: Tool }): ReactElement {
  const [storedState, setState] = useLocalValue(e6bState);
  if (storedState === undefined) return <LoadingView />;
  const state = storedState ?? { labelsByToolId: {}, textsByCalculatorKey: {} };
  const calculator =
    tool.calculators.find(({ label }) => label === state.labelsByToolId[tool.id]) ??
    tool.calculators[0];
  const calculatorKey = `${tool.id}/${calculator.label ?? ''}`;

  return (
    <>
      {tool.calculators.length > 1 && (
        <ChipRow>
          {tool.calculators.map(({ label = '' }) => (
            <Chip
              key={label}
              label={label}
              selected={label === calculator.label}
              onPress={() =>
                setState({
                  ...state,
                  labelsByToolId: { ...state.labelsByToolId, [tool.id]: label },
                })
              }
            />
          ))}
        </ChipRow>
      )}
      <CalculatorView
        key={calculatorKey}
        calculator={calculator}
        initialTexts={state.textsByCalculatorKey[calculatorKey] ?? {}}
        onChange={(texts) =>
          setState({
            ...state,
            textsByCalculatorKey: { ...state.textsByCalculatorKey, [calculatorKey]: texts },
          })
        }
      />
    </>
  );
}
