import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import ky from 'ky';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSession } from '@/api/session';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { readStoreBehavior } from './fake-store';
import { STORE_BEHAVIOR_KEY, STORE_BEHAVIOR_LABELS } from './store-behavior';

const PLANS = [
  { label: 'Free', tier: 'free' },
  { label: 'Pro', tier: 'pro' },
  { label: 'Lifetime', tier: 'lifetime' },
  { label: 'Expired', tier: 'pro', hasExpired: true },
];

/** Sets the account's plan, and what the fake store does with the next purchase. */
export function BillingPanel(): ReactElement {
  const { apiUrl } = useServices();
  const { session } = useSession();
  const queryClient = useQueryClient();
  const { data: currentBehavior } = useQuery({
    queryKey: ['billing', 'storeBehavior'],
    queryFn: readStoreBehavior,
    networkMode: 'always',
  });
  const behaviorChange = useMutation({
    mutationFn: (behavior: string) => AsyncStorage.setItem(STORE_BEHAVIOR_KEY, behavior),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['billing'] }),
  });
  const planChange = useMutation({
    mutationFn: ({ tier, hasExpired }: (typeof PLANS)[number]) =>
      ky.post(`${apiUrl}/dev/entitlement`, {
        headers: { Authorization: `Bearer ${session?.token}` },
        json: { tier, expiresAt: hasExpired ? new Date() : undefined },
      }),
    onSuccess: (_response, { label }) => showToast({ message: `Plan: ${label}` }),
    onError: (error) => showToast({ message: error.message, tone: 'danger' }),
  });

  return (
    <>
      <SectionLabel title="Test billing" />
      <Card className="gap-2">
        <Text variant="strong">Set the plan</Text>
        <View className="flex-row flex-wrap gap-2">
          {PLANS.map((plan) => (
            <Chip key={plan.label} label={plan.label} onPress={() => planChange.mutate(plan)} />
          ))}
        </View>
        <Text variant="strong">A purchase</Text>
        <View className="flex-row flex-wrap gap-2">
          {Object.entries(STORE_BEHAVIOR_LABELS).map(([behavior, label]) => (
            <Chip
              key={behavior}
              label={label}
              selected={behavior === currentBehavior}
              onPress={() => behaviorChange.mutate(behavior)}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
