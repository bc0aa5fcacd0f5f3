import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import type { Approach } from '@/content/navdata-schema';

/** Selects no transition: the route starts at the first fix of the final approach. */
const STRAIGHT_IN = 'Straight in';

interface TransitionChipsProps {
  approach: Approach;
  value: string;
  onChange: (transitionName: string) => void;
}

/** The first transition that starts at an initial approach fix. */
export function getDefaultTransitionName({ transitions }: Approach): string {
  const transition = transitions.find(({ legs }) => legs[0]?.role === 'IAF') ?? transitions[0];
  return transition?.name ?? STRAIGHT_IN;
}

export function TransitionChips({ approach, value, onChange }: TransitionChipsProps): ReactElement {
  const names = [...approach.transitions.map(({ name }) => name), STRAIGHT_IN];
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          label={name === STRAIGHT_IN ? name : `Via ${name}`}
          selected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}
