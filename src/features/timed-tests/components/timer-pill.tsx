import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/colors';
import { formatClockDuration } from '@/utils/format';

import { useClock } from '../use-clock';

function getTimerTone(remainingSec: number): Tone {
  if (remainingSec <= 60) return 'danger';
  return remainingSec <= 5 * 60 ? 'warning' : 'primary';
}

export function TimerPill({
  deadlineMs,
  className,
}: {
  deadlineMs: number;
  className?: string;
}): ReactElement {
  const remainingSec = useClock((nowMs) => Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000)));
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
