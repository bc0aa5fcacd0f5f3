import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { ListGroup } from '@/components/list-group';
import { Text } from '@/components/text';
import type { ManeuverStandard } from '@/content/maneuver-schema';
import { useProfile } from '@/features/profile';

import { SourceLinks } from './source-links';

const CERTIFICATE_LABELS = { private: 'Private', commercial: 'Commercial' };
const COMMERCIAL_LEVEL_CERTIFICATES = ['commercial', 'multiengine', 'instructor', 'atp'];

export function StandardsSection({ standards }: { standards: ManeuverStandard[] }): ReactElement {
  const profile = useProfile();
  const [certificate, setCertificate] = useState<ManeuverStandard['certificate']>(
    COMMERCIAL_LEVEL_CERTIFICATES.includes(profile.certificate) ? 'commercial' : 'private',
  );
  const selected =
    standards.find((standard) => standard.certificate === certificate) ?? standards[0];
  const tolerances = selected?.tolerances ?? [];

  return (
    <>
      <View className="flex-row gap-2">
        {standards.map((standard) => (
          <Chip
            key={standard.certificate}
            label={CERTIFICATE_LABELS[standard.certificate]}
            selected={standard === selected}
            onPress={() => setCertificate(standard.certificate)}
          />
        ))}
      </View>
      <ListGroup>
        {tolerances.map(({ label, limit, acsCode, source }) => (
          <View key={label} accessible className="flex-row items-center gap-3 p-3">
            <View className="flex-1">
              <Text variant="strong">{label}</Text>
              <Text variant="small" tone="muted">
                {acsCode} · page {source.locator}
              </Text>
            </View>
            <View className="max-w-[50%] rounded-xl bg-success-tint px-3 py-1.5">
              <Text variant="caption" weight="extrabold" tone="success" className="text-center">
                {limit}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
      <SourceLinks citations={tolerances.map(({ source }) => source)} />
    </>
  );
}
