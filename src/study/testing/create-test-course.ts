import type { Course, CourseQuestion } from '@/content/course-schema';

const createText = (en: string) => ({ en, es: `${en} (es)` });

/** Choice A is correct. */
export function createTestQuestion(
  id: string,
  overrides: Partial<CourseQuestion> = {},
): CourseQuestion {
  return {
    id,
    acsCode: 'PA.I.A.K1',
    topic: 'regulations',
    lessonId: 'lesson-0-0',
    difficulty: 1,
    stem: createText(`Stem of ${id}`),
    correctKey: 'A',
    choices: [
      { key: 'A', text: createText('Correct choice') },
      {
        key: 'B',
        text: createText('First distractor'),
        distractorRationale: createText('First rationale'),
      },
      {
        key: 'C',
        text: createText('Second distractor'),
        distractorRationale: createText('Second rationale'),
      },
    ],
    explanation: createText(`Explanation of ${id}`),
    source: {
      doc: '14 CFR 91',
      locator: '91.3',
      keyTerms: ['pilot'],
      label: '14 CFR 91.3',
      heading: 'Responsibility',
    },
    ...overrides,
  };
}

const AREA_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];

function createRange(length: number) {
  return Array.from({ length }, (_, index) => index);
}

/** Unit N is `unit-N`, has the lessons `lesson-N-0` and so on, and covers one ACS area. */
export function createTestCourse({
  unitCount = 3,
  lessonsPerUnit = 3,
  questionsPerLesson = 10,
} = {}): Course {
  const areas = AREA_NUMERALS.slice(0, unitCount).map((numeral) => ({
    code: `PA.${numeral}`,
    title: `Area ${numeral}`,
  }));
  const course = {
    id: 'private-airplane',
    acsPrefixes: ['PA'],
    acsTexts: {},
    areas,
    tests: [],
    units: [],
    lessons: {},
    questions: {},
  } as Course;

  for (const unitIndex of createRange(unitCount)) {
    const unitId = `unit-${unitIndex}`;
    const lessonIds = createRange(lessonsPerUnit).map((index) => `lesson-${unitIndex}-${index}`);
    course.units.push({ id: unitId, title: createText(unitId), topic: 'regulations', lessonIds });
    for (const lessonId of lessonIds) {
      const questions = createRange(questionsPerLesson).map((index) =>
        createTestQuestion(`${lessonId}-question-${index}`, {
          lessonId,
          acsCode: `${areas[unitIndex % areas.length].code}.A.K${index + 1}`,
          difficulty: ((index % 3) + 1) as 1 | 2 | 3,
        }),
      );
      for (const question of questions) course.questions[question.id] = question;
      course.lessons[lessonId] = {
        id: lessonId,
        unitId,
        topic: 'regulations',
        title: createText(lessonId),
        notes: [],
        slots: questions.map(({ id }) => [id]),
      };
    }
  }
  return course;
}

export function createTestAnswer(
  { id, acsCode }: Pick<CourseQuestion, 'id' | 'acsCode'>,
  correct = true,
) {
  return { questionId: id, acsCode, chosenKey: correct ? ('A' as const) : ('B' as const), correct };
}

export function createTestHistory(questionIds: string[], overrides = {}) {
  const memory = {
    isLastCorrect: true,
    stability: 2,
    difficulty: 2,
    lastDay: 0,
    dueDay: 2,
    ...overrides,
  };
  return Object.fromEntries(questionIds.map((id) => [id, memory]));
}
