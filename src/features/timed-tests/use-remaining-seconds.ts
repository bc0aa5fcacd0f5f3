import { useEffect } from 'react';
import { z } from 'zod';

import { defineLocalValue, useLocalValue } from '@/sync';
import { subscribeToClock } from '@/utils/subscribe-to-clock';
import { useClock } from '@/utils/use-clock';

import type { RunningTest } from './running-test';
import { readTestClock } from './test-clock';

const clockCheckpoint = defineLocalValue({
  name: 'testClockCheckpoint',
  schema: z.object({ attemptId: z.string(), timeMs: z.number() }),
});

/** Stores checkpoints of the test's clock, so that a relaunch cannot move it back either. */
export function useRemainingSeconds({ attemptId, startedAtMs, deadlineMs }: RunningTest): number {
  const [checkpoint, setCheckpoint] = useLocalValue(clockCheckpoint);
  const isLoaded = checkpoint !== undefined;
  const minTimeMs = checkpoint?.attemptId === attemptId ? checkpoint.timeMs : startedAtMs;

  useEffect(() => {
    if (!isLoaded) return;
    return subscribeToClock(() => setCheckpoint({ attemptId, timeMs: readTestClock(attemptId) }));
  }, [attemptId, isLoaded, setCheckpoint]);

  return useClock(() =>
    Math.max(0, Math.ceil((deadlineMs - readTestClock(attemptId, minTimeMs)) / 1000)),
  );
}
