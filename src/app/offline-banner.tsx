import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-neutral-tint px-4 py-1.5"
    >
      <Icon icon={CloudOff} size={16} tone="neutral" />
      <Text variant="small" tone="neutral" weight="bold" className="shrink">
        Offline. Your work syncs when you reconnect.
      </Text>
    </View>
  );
}
