import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/colors';
import { formatClockDuration } from '@/utils/format';

import type { RunningTest } from '../running-test';
import { useRemainingSeconds } from '../use-remaining-seconds';

function getTimerTone(remainingSec: number): Tone {
  if (remainingSec <= 60) return 'danger';
  return remainingSec <= 5 * 60 ? 'warning' : 'primary';
}

interface TimerPillProps {
  test: RunningTest;
  className?: string;
}

export function TimerPill({ test, className }: TimerPillProps): ReactElement {
  const remainingSec = useRemainingSeconds(test);
  const label = formatClockDuration(remainingSec);
  return (
    <Pill
      size="large"
      icon={Timer}
      tone={getTimerTone(remainingSec)}
      label={label}
      aria-label={`${label} left`}
      className={className}
    />
  );
}
