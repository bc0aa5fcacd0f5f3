import type { ReactElement } from 'react';

import type { Schemas } from '@/api/schemas';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot, type MascotPose } from '@/components/mascot';
import { ProgressBar } from '@/components/progress-bar';
import { useToday } from '@/utils/use-today';

import { describeDueDate, STATE_STYLES } from '../labels';

const POSES: Record<Schemas['HomeworkState'], MascotPose> = {
  assigned: 'reading',
  overdue: 'thinking',
  done: 'celebrate',
};

interface HomeworkBannerProps {
  title: string;
  dueDate: string;
  state: Schemas['HomeworkState'];
  fractionDone: number;
}

export function HomeworkBanner({
  title,
  dueDate,
  state,
  fractionDone,
}: HomeworkBannerProps): ReactElement {
  const today = useToday();
  const { tone } = STATE_STYLES[state];
  return (
    <GradientBanner
      tone={tone}
      overline={describeDueDate(dueDate, today)}
      title={title}
      illustration={<Mascot pose={POSES[state]} size={112} />}
    >
      <ProgressBar
        label="Progress"
        tone="warning"
        onFill
        value={fractionDone}
        className="mr-4 mt-1"
      />
    </GradientBanner>
  );
}
