import type { ReactElement } from 'react';
import { View } from 'react-native';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { useIsAfterFirstRender } from '../deferred-content';

interface DeferredInstrumentProps {
  /** The same as the child's `size`. */
  size: number;
  children: ReactElement;
}

/** A blank gauge face in the first frame, and the child instrument just after it. */
export function DeferredInstrument({ size, children }: DeferredInstrumentProps): ReactElement {
  if (useIsAfterFirstRender()) return children;
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: paint.gauge }}
    />
  );
}
