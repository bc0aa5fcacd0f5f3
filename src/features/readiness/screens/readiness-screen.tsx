import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/card';
import { useDeferredItems } from '@/components/deferred-content';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { LoadingView, LockedView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { Course } from '@/content/course-schema';
import { useProAccess } from '@/features/pro';
import { AreaBar } from '@/features/progress';
import { CourseLoader } from '@/features/questions';
import { formatCount } from '@/utils/format';

import { PredictionCard } from '../components/prediction-card';
import { ReadinessHeadline } from '../components/readiness-headline';
import { useReadiness } from '../queries';
import { type AreaReadiness, describeReadiness } from '../readiness';
import { READINESS_WINDOW_SIZE } from '../readiness-state';

const EXAMPLE_PERCENTS = [58, 74, 86];
const VISIBLE_AREA_COUNT = 5;

function AreaRow({ area }: { area: AreaReadiness }): ReactElement {
  const navigation = useNavigation();
  const sampleSize = formatCount(area.answerCount, 'answer');
  const caption =
    area.percent === undefined ? `Not enough answers (${area.answerCount})` : sampleSize;
  const scoreLabel = area.percent === undefined ? caption : `${area.percent}% of ${sampleSize}`;
  return (
    <Pressable
      role="button"
      aria-label={`Drill ${area.title}, ${scoreLabel}`}
      className="flex-row items-center gap-2 p-3 active:bg-neutral-tint"
      onPress={() => navigation.navigate('Drill', { areaCode: area.code })}
    >
      <View className="flex-1">
        <AreaBar title={area.title} percent={area.percent} caption={caption} />
      </View>
      <Icon icon={ChevronRight} />
    </Pressable>
  );
}

function AreaList({ areas }: { areas: AreaReadiness[] }): ReactElement {
  const renderedAreas = useDeferredItems(areas, VISIBLE_AREA_COUNT);
  return (
    <ListGroup>
      {renderedAreas.map((area) => (
        <AreaRow key={area.code} area={area} />
      ))}
    </ListGroup>
  );
}

function ReadinessReport({ course }: { course: Course }): ReactElement {
  const readiness = useReadiness(course);
  if (!readiness) return <LoadingView />;
  return (
    <>
      <Card padding="compact">
        <ReadinessHeadline {...describeReadiness(readiness)} percent={readiness.percent} />
      </Card>
      {course.tests.map((format) => (
        <PredictionCard key={format.testCode} course={course} format={format} />
      ))}
      <SectionLabel title="By ACS area" />
      <Text variant="caption" tone="muted">
        Your last {READINESS_WINDOW_SIZE} answers in each. Tap to drill.
      </Text>
      <AreaList areas={[...readiness.ratedAreas, ...readiness.unratedAreas]} />
    </>
  );
}

function ExampleReport({ course }: { course: Course }): ReactElement {
  return (
    <Card className="gap-2">
      <Text variant="label" tone="muted">
        Example
      </Text>
      {course.areas.slice(0, EXAMPLE_PERCENTS.length).map(({ code, title }, index) => (
        <AreaBar key={code} title={title} percent={EXAMPLE_PERCENTS[index]} />
      ))}
    </Card>
  );
}

export function ReadinessScreen(): ReactElement {
  const { isUnlocked, requirePro } = useProAccess('readiness');
  return (
    <CourseLoader title="Readiness">
      {({ course }) => (
        <Screen title="Readiness">
          {isUnlocked ? (
            <ReadinessReport course={course} />
          ) : (
            <LockedView
              title="Know when you're ready"
              message="See your score in every ACS area and a predicted test score."
              preview={<ExampleReport course={course} />}
              onUnlock={() => requirePro()}
            />
          )}
        </Screen>
      )}
    </CourseLoader>
  );
}
