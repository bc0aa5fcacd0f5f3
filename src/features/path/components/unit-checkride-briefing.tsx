import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ColorIcon } from '@/components/color-icon';
import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import type { Course, CourseUnit } from '@/content/course-schema';
import { useProfile } from '@/features/profile';
import { useCourseProgress, XP_PER_PASSED_UNIT_CHECKRIDE } from '@/features/progress';
import { TOPICS } from '@/features/questions';

import { countUnitCheckrideQuestions, UNIT_CHECKRIDE_PASS_PERCENT } from '../path-questions';

interface UnitCheckrideBriefingProps {
  course: Course;
  unit: CourseUnit;
  onStart: () => void;
}

export function UnitCheckrideBriefing({
  course,
  unit,
  onStart,
}: UnitCheckrideBriefingProps): ReactElement {
  const { language } = useProfile();
  const progress = useCourseProgress(course.id);
  const { tone, lineIcon } = TOPICS[unit.topic];
  const lessons = unit.lessonIds.flatMap((lessonId) => course.lessons[lessonId] ?? []);

  return (
    <Screen
      header="close"
      title="Unit checkride"
      footer={<Button label="Start checkride" onPress={onStart} />}
    >
      <GradientBanner
        tone={tone}
        overline={`Unit ${course.units.indexOf(unit) + 1}`}
        title={unit.title[language]}
        subtitle="One try at each question."
        illustration={
          <View className="p-4">
            <ColorIcon name="trophy" size={72} />
          </View>
        }
      />
      <View className="flex-row gap-2">
        <StatTile label="Questions" value={String(countUnitCheckrideQuestions(course, unit))} />
        <StatTile label="To pass" tone="success" value={`${UNIT_CHECKRIDE_PASS_PERCENT}%`} />
        <StatTile label="Bonus XP" tone="warning" value={`+${XP_PER_PASSED_UNIT_CHECKRIDE}`} />
      </View>
      <SectionLabel title="What it covers" />
      <ListGroup>
        {lessons.map(({ id, title }) => {
          const score = progress?.lessons[id]?.bestScore;
          return (
            <ListRow
              key={id}
              variant="plain"
              icon={lineIcon}
              tone={score ? tone : 'neutral'}
              title={title[language]}
              subtitle={
                score
                  ? `${score.correctCount} of ${score.questionCount} correct`
                  : 'Not studied yet'
              }
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}
