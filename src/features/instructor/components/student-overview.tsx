import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { ActivityHeatmap } from '@/components/activity-heatmap';
import { Card } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { ProgressBar } from '@/components/progress-bar';
import { ProgressRing } from '@/components/progress-ring';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';

import { AssignmentRow } from './assignment-row';

function describeUnitProgress(unit: Schemas['StudentUnit']): string {
  if (unit.isCheckridePassed) return 'Passed';
  if (unit.isSkipped && unit.finishedLessonCount === 0) return 'Placed out';
  return `${unit.finishedLessonCount} of ${unit.lessonCount}`;
}

function PathProgress({ units }: { units: Schemas['StudentUnit'][] }): ReactElement {
  const lessonCount = units.reduce((count, unit) => count + unit.lessonCount, 0);
  const finishedCount = units.reduce((count, unit) => count + unit.finishedLessonCount, 0);
  const passedCount = units.filter(({ isCheckridePassed }) => isCheckridePassed).length;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <ProgressRing label="Path progress" value={finishedCount / Math.max(1, lessonCount)} />
        <View className="flex-1">
          <Text variant="subheading">
            {finishedCount} of {lessonCount} lessons
          </Text>
          <Text variant="caption" tone="muted">
            {passedCount} of {units.length} unit checkrides passed
          </Text>
        </View>
      </View>
      {units.map((unit) => (
        <View key={unit.id} className="gap-1">
          <View className="flex-row gap-2">
            <Text variant="caption" weight="extrabold" className="flex-1">
              {unit.title}
            </Text>
            <Text
              variant="caption"
              weight="bold"
              tone={unit.isCheckridePassed ? 'success' : 'muted'}
            >
              {describeUnitProgress(unit)}
            </Text>
          </View>
          <ProgressBar
            label={unit.title}
            height={8}
            tone={unit.isCheckridePassed ? 'success' : 'primary'}
            value={unit.finishedLessonCount / unit.lessonCount}
          />
        </View>
      ))}
    </Card>
  );
}

export function StudentOverview({ detail }: { detail: Schemas['StudentDetail'] }): ReactElement {
  const { student, xpByDate, units, assignments } = detail;
  return (
    <>
      <SectionLabel title="Activity" />
      <Card>
        <ActivityHeatmap
          label="XP by day"
          valuesByDate={xpByDate}
          today={student.today}
          weekCount={16}
          tone="success"
        />
      </Card>
      {assignments.length > 0 && <SectionLabel title="Homework" />}
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
      ))}
      <DeferredContent>
        <SectionLabel title="Path" />
        <PathProgress units={units} />
      </DeferredContent>
    </>
  );
}
