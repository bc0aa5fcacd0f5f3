import type { ReactElement } from 'react';

import type { FlightCategory } from '@/aviation';
import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/colors';

import { findFlightCategory, type Conditions } from '../conditions';

/** The colours that aviation weather maps use. */
const CATEGORY_TONES: Record<FlightCategory, Tone> = {
  VFR: 'success',
  MVFR: 'primary',
  IFR: 'danger',
  LIFR: 'magenta',
};

export function getCategoryTone(conditions: Conditions | undefined): Tone {
  const category = conditions && findFlightCategory(conditions);
  return category ? CATEGORY_TONES[category] : 'neutral';
}

export function CategoryPill({ conditions }: { conditions: Conditions | undefined }): ReactElement {
  const category = conditions && findFlightCategory(conditions);
  return (
    <Pill
      label={category ?? 'Unknown'}
      tone={getCategoryTone(conditions)}
      filled={category !== undefined}
    />
  );
}
