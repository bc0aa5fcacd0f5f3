import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascot';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';

import { JobSteps } from './job-steps';

/** `fraction` is from 0 to 1. */
export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  return (
    <>
      <View className="items-center gap-2 pb-2">
        <ProgressRing label="Upload progress" value={fraction} size={170} strokeWidth={12}>
          <Mascot pose="wave" size={116} />
        </ProgressRing>
        <Text role="heading" variant="title" tabular className="text-center">
          {`Uploading ${Math.round(fraction * 100)}%`}
        </Text>
        <Text tone="muted" className="text-center">
          Keep Runup open until your pages are sent.
        </Text>
      </View>
      <JobSteps state="uploading" />
    </>
  );
}
