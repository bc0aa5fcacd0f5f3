import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { toggleValue } from '@/utils/toggle-value';

import { CATEGORY_CLASSES, CLASS_LABELS } from '../aircraft-classes';
import type { Credentials } from '../types';

const LEVELS = [
  { value: 'student', label: 'Student' },
  { value: 'private', label: 'Private' },
  { value: 'commercial', label: 'Commercial' },
  { value: 'atp', label: 'ATP' },
] as const;

const INSTRUMENT_CATEGORIES = [
  { value: 'airplane', label: 'Instrument airplane' },
  { value: 'helicopter', label: 'Instrument helicopter' },
] as const;

interface CertificateFieldsProps {
  credentials: Credentials;
  onChange(changes: Credentials): void;
}

export function CertificateFields({ credentials, onChange }: CertificateFieldsProps): ReactElement {
  const { certificateLevel, ratedClasses = [], instrumentCategories = [] } = credentials;
  return (
    <Card className="gap-3">
      <ChipGroup label="Certificate that you hold">
        {LEVELS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={certificateLevel === value}
            onPress={() => onChange({ certificateLevel: value })}
          />
        ))}
      </ChipGroup>
      {certificateLevel && certificateLevel !== 'student' && (
        <ChipGroup label="Ratings">
          {CATEGORY_CLASSES.map((value) => (
            <Chip
              key={value}
              label={CLASS_LABELS[value]}
              selected={ratedClasses.includes(value)}
              onPress={() => onChange({ ratedClasses: toggleValue(ratedClasses, value) })}
            />
          ))}
          {INSTRUMENT_CATEGORIES.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={instrumentCategories.includes(value)}
              onPress={() =>
                onChange({ instrumentCategories: toggleValue(instrumentCategories, value) })
              }
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
