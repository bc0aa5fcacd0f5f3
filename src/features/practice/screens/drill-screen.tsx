import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import type { Course, CourseQuestion } from '@/content/course-schema';
import {
  CourseLoader,
  type LoadedCourse,
  parseIdList,
  QuestionDrill,
  TOPICS,
} from '@/features/questions';
import { findQuestions } from '@/study/question-slots';
import type { ScreenProps } from '@/utils/navigation-types';

import { drawDrillQuestions, type DrillContext } from '../drill-filters';
import { DRILL_MODES } from '../drill-modes';
import { useDrillContext } from '../queries';

/** An attempt holds at most 200 answers. */
const MAX_QUESTION_COUNT = 200;

type DrillParams = NonNullable<ScreenProps<'Drill'>['route']['params']>;

function getDrillTitle({ title, mode, topic, areaCode }: DrillParams, course: Course): string {
  const area = course.areas.find(({ code }) => code === areaCode);
  return (
    title ??
    (mode && DRILL_MODES[mode]?.title) ??
    (topic && TOPICS[topic]?.title.en) ??
    area?.title ??
    'Mixed drill'
  );
}

function pickQuestions(params: DrillParams, context: DrillContext): CourseQuestion[] {
  if (!params.questionIds) return drawDrillQuestions(params, context, Math.random);
  return findQuestions(context.course, parseIdList(params.questionIds)).slice(
    0,
    MAX_QUESTION_COUNT,
  );
}

function Drill({ params, context }: { params: DrillParams; context: DrillContext }): ReactElement {
  const navigation = useNavigation();
  // The history changes when the drill is saved, and that must not draw the questions again.
  const [questions] = useState(() => pickQuestions(params, context));
  const title = getDrillTitle(params, context.course);

  if (questions.length === 0) {
    const mode = params.mode && DRILL_MODES[params.mode];
    return (
      <Screen header="close" title={title}>
        <EmptyView
          title={mode?.emptyTitle ?? 'No questions here'}
          message={mode?.emptyMessage ?? 'This course has no questions for this drill.'}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <QuestionDrill
      title={title}
      questions={questions}
      attempt={{ kind: params.mode === 'review' ? 'review' : 'drill', courseId: context.course.id }}
      onExit={() => navigation.goBack()}
    />
  );
}

function DrillLoader({
  params,
  ...loadedCourse
}: LoadedCourse & { params: DrillParams }): ReactElement {
  const context = useDrillContext(loadedCourse);
  if (context) return <Drill params={params} context={context} />;
  return (
    <Screen header="close">
      <LoadingView />
    </Screen>
  );
}

export function DrillScreen({ route }: ScreenProps<'Drill'>): ReactElement {
  const params = route.params ?? {};
  return (
    <CourseLoader header="close" courseId={params.courseId}>
      {(loadedCourse) => <DrillLoader {...loadedCourse} params={params} />}
    </CourseLoader>
  );
}
