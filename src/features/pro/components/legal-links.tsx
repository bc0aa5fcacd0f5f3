import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';

import { openLink } from '../open-link';

const LINKS = [
  { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  { label: 'Contact support', url: process.env.EXPO_PUBLIC_SUPPORT_URL },
];

/** The publisher's pages. Both stores require them beside a subscription offer. */
export function LegalLinks(): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-center">
      {LINKS.map(({ label, url }) =>
        url ? (
          <Button
            key={label}
            label={label}
            variant="ghost"
            size="small"
            onPress={() => openLink(url)}
          />
        ) : null,
      )}
    </View>
  );
}
