import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyView } from '@/components/state-views';
import { SwitchRow } from '@/components/switch-row';
import type { LoadedCourse } from '@/features/questions';

import { planKnowledgeTest } from '../test-plan';
import { TestBriefing } from './test-briefing';

export function KnowledgeBriefing({ course, history }: LoadedCourse): ReactElement {
  const navigation = useNavigation();
  const [testCode, setTestCode] = useState(course.tests[0]?.testCode);
  const [usesFormerLimit, setUsesFormerLimit] = useState(false);
  const format = course.tests.find((test) => test.testCode === testCode);

  if (!format) {
    return (
      <Screen title="Knowledge test">
        <EmptyView
          title="No knowledge test needed"
          message="The FAA has no written test for this rating."
          action={{
            label: 'Try a checkride',
            onPress: () =>
              navigation.navigate('TestBriefing', { kind: 'checkride', courseId: course.id }),
          }}
        />
      </Screen>
    );
  }

  const { formerTimeLimitMinutes } = format;
  const timeLimitMinutes =
    usesFormerLimit && formerTimeLimitMinutes ? formerTimeLimitMinutes : format.timeLimitMinutes;
  return (
    <TestBriefing
      course={course}
      history={history}
      plan={planKnowledgeTest(course, { ...format, timeLimitMinutes })}
      description="Original questions in the FAA's format."
    >
      {course.tests.length > 1 && (
        <>
          <SectionLabel title="Which test" />
          <SegmentedControl
            label="Which test"
            options={course.tests.map((test) => ({ value: test.testCode, label: test.testCode }))}
            value={format.testCode}
            onChange={setTestCode}
          />
        </>
      )}
      {formerTimeLimitMinutes !== undefined && (
        <SwitchRow
          label={`Allow ${formerTimeLimitMinutes} minutes`}
          description={`The ACS still prints ${formerTimeLimitMinutes}. The FAA now gives you ${format.timeLimitMinutes}.`}
          value={usesFormerLimit}
          onChange={setUsesFormerLimit}
        />
      )}
    </TestBriefing>
  );
}
