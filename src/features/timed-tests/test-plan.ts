import { getAcsPrefix } from '@/content/acs-codes';
import type { Course, CourseQuestion, TestFormat } from '@/content/course-schema';
import { type AreaQuestions, listAreaQuestions } from '@/study/area-questions';
import { countSlots, listLessonQuestions } from '@/study/question-slots';

export const TEST_KINDS = ['knowledge', 'stage', 'checkride'] as const;
export type TestKind = (typeof TEST_KINDS)[number];

// The FAA sets no format for a stage check or a written checkride. These keep its private test's pace.
const MINUTES_PER_QUESTION = 2;
const STAGE_QUESTIONS_PER_UNIT = 10;
const MAX_STAGE_QUESTION_COUNT = 60;
const CHECKRIDE_QUESTIONS_PER_AREA = 5;

/** An ACS area or a unit. It gives a share of the test in proportion to `weight`. */
interface QuestionPool {
  id: string;
  weight: number;
  questions: CourseQuestion[];
}

export interface TestPlan {
  kind: TestKind;
  title: string;
  questionCount: number;
  timeLimitMinutes: number;
  pools: QuestionPool[];
  testCode?: string;
  unitIds?: string[];
}

function sumSlotCounts(areas: readonly AreaQuestions[]): number {
  return areas.reduce((sum, { slotCount }) => sum + slotCount, 0);
}

/** Without a blueprint, each area weighs as much as its share of the bank. */
export function planKnowledgeTest(course: Course, format: TestFormat): TestPlan {
  const { blueprint, acsPrefix } = format;
  const areas = listAreaQuestions(course).filter(
    ({ areaCode }) => getAcsPrefix(areaCode) === acsPrefix,
  );
  const pools = areas.map(({ areaCode, questions, slotCount }) => ({
    id: areaCode,
    weight: blueprint ? (blueprint.areaWeights[areaCode] ?? 0) : slotCount,
    questions,
  }));
  return {
    kind: 'knowledge',
    title: format.title,
    testCode: format.testCode,
    questionCount: Math.min(format.questionCount, sumSlotCounts(areas)),
    timeLimitMinutes: format.timeLimitMinutes,
    pools,
  };
}

/** The units with a finished lesson, or the first unit when there is none. */
export function listDefaultStageUnitIds(course: Course, finishedLessonIds: string[]): string[] {
  const startedUnits = course.units.filter(({ lessonIds }) =>
    lessonIds.some((id) => finishedLessonIds.includes(id)),
  );
  return (startedUnits.length > 0 ? startedUnits : course.units.slice(0, 1)).map(({ id }) => id);
}

export function planStageCheck(course: Course, unitIds: readonly string[]): TestPlan {
  const pools = course.units
    .filter((unit) => unitIds.includes(unit.id))
    .map((unit) => ({
      id: unit.id,
      weight: 1,
      questions: listLessonQuestions(course, unit.lessonIds),
    }));
  const questionCount = Math.min(
    pools.length * STAGE_QUESTIONS_PER_UNIT,
    MAX_STAGE_QUESTION_COUNT,
    countSlots(pools.flatMap(({ questions }) => questions)),
  );
  return {
    kind: 'stage',
    title: 'Stage check',
    unitIds: pools.map((pool) => pool.id),
    questionCount,
    timeLimitMinutes: questionCount * MINUTES_PER_QUESTION,
    pools,
  };
}

/** Every ACS area weighs the same. */
export function planCheckride(course: Course): TestPlan {
  const areas = listAreaQuestions(course);
  const pools = areas.map(({ areaCode, questions }) => ({
    id: areaCode,
    weight: 1,
    questions,
  }));
  const questionCount = Math.min(pools.length * CHECKRIDE_QUESTIONS_PER_AREA, sumSlotCounts(areas));
  return {
    kind: 'checkride',
    title: 'Practice checkride',
    questionCount,
    timeLimitMinutes: questionCount * MINUTES_PER_QUESTION,
    pools,
  };
}
