import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { DeferredContent } from '@/components/deferred-content';
import { LiveText } from '@/components/live-text';

interface LiveReadoutProps {
  /** Accessibility label. */
  label: string;
  text: DerivedValue<string>;
}

/** One line of a panel that follows the playback. Its text mounts after the first frame. */
export function LiveReadout({ label, text }: LiveReadoutProps): ReactElement {
  return (
    <View className="min-h-4 w-full">
      <DeferredContent>
        <LiveText
          label={label}
          text={text}
          style={{ width: '100%', fontSize: 12, textAlign: 'center' }}
        />
      </DeferredContent>
    </View>
  );
}
