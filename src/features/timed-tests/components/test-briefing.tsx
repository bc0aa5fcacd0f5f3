import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import type { LoadedCourse } from '@/features/questions';
import { TEST_PASS_PERCENT } from '@/study/scores';

import { TEST_KIND_TITLES } from '../test-history';
import type { TestPlan } from '../test-plan';
import { RunningTestCard } from './running-test-card';
import { StartTestButton } from './start-test-button';

const KIND_TONES = { knowledge: 'primary', stage: 'teal', checkride: 'violet' } as const;

interface TestBriefingProps extends LoadedCourse {
  plan: TestPlan;
  description: string;
  /** The options of this kind of test. */
  children?: ReactNode;
}

export function TestBriefing({
  course,
  history,
  plan,
  description,
  children,
}: TestBriefingProps): ReactElement {
  return (
    <Screen
      title={TEST_KIND_TITLES[plan.kind]}
      footer={<StartTestButton course={course} history={history} plan={plan} />}
    >
      <RunningTestCard />
      <GradientBanner
        tone={KIND_TONES[plan.kind]}
        overline={plan.testCode ? `FAA test ${plan.testCode}` : course.shortTitle}
        title={plan.title}
        subtitle={description}
        illustration={<Mascot pose="reading" size={104} />}
      />
      <View className="flex-row gap-2">
        <StatTile label="Questions" value={String(plan.questionCount)} />
        <StatTile label="Minutes" tone="warning" value={String(plan.timeLimitMinutes)} />
        <StatTile label="To pass" tone="success" value={`${TEST_PASS_PERCENT}%`} />
      </View>
      {children}
      <SectionLabel title="Before you start" />
      <ListGroup>
        <ListRow
          variant="plain"
          icon="stopwatch"
          title="The clock doesn't stop"
          subtitle="Not even if you close the app. At zero, your test is submitted."
        />
        <ListRow
          variant="plain"
          icon="triangular-flag"
          tone="danger"
          title="Skip, flag and come back"
          subtitle="You can change any answer until you submit."
        />
        <ListRow
          variant="plain"
          icon="memo"
          tone="violet"
          title="English only, no hints"
          subtitle="Scores and explanations come at the end."
        />
      </ListGroup>
    </Screen>
  );
}
