import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { SourceLink } from '@/features/library';
import { useProfile } from '@/features/profile';
import { useToday } from '@/utils/use-today';

import { citePart61 } from '../currency/currency';
import { formatHours } from '../flights';
import {
  type Requirement,
  UNTRACKED_REQUIREMENTS,
  listPrivateRequirements,
} from '../private-requirements';
import type { Flight } from '../types';

function RequirementBar({ title, logged, required, unit }: Requirement): ReactElement {
  // Rounding down keeps 39.96 hours from reading as the 40 required.
  const shownAmount = Math.floor(logged * 10 + 1e-6) / 10;
  const tone = shownAmount >= required ? 'success' : 'primary';
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" weight="bold" className="flex-1">
          {title}
        </Text>
        <Text variant="caption" weight="bold" tone={tone} tabular>
          {unit === 'hours' ? formatHours(shownAmount) : shownAmount} of {required}
        </Text>
      </View>
      <ProgressBar label={title} value={Math.min(1, logged / required)} tone={tone} />
    </View>
  );
}

export function PrivateProgress({ flights }: { flights: Flight[] }): ReactElement {
  const category = useProfile().category === 'helicopter' ? 'helicopter' : 'airplane';
  const requirements = listPrivateRequirements(flights, category, useToday());
  return (
    <>
      <SectionLabel title={`Toward private pilot · ${category}`} />
      <Card className="gap-3">
        {requirements.map((requirement) => (
          <RequirementBar key={requirement.title} {...requirement} />
        ))}
      </Card>
      <Card tone="warning" className="gap-1">
        <Text variant="strong">Confirm with your instructor</Text>
        {UNTRACKED_REQUIREMENTS[category].map((text) => (
          <View key={text} className="flex-row gap-2">
            <Text variant="caption">•</Text>
            <Text variant="caption" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </Card>
      <SourceLink citation={citePart61('61.109')} />
    </>
  );
}
