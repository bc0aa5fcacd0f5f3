import type { BilingualText, Question, ResolvedCitation } from '@/content/study-schema';

import type { ContentContext } from '../context';
import { loadCourseFiles, loadLessons, type BankLesson, type CourseFile } from '../study/bank';
import { buildCourseOutline } from '../study/course-outline';
import { findCourseCode, formatModelAnswer, loadOralItems } from './oral-bank';

type LocalizedText = Pick<BilingualText, 'en'> & Partial<BilingualText>;

interface Audience {
  courseIds: string[];
  categories: string[];
}

/** Read by `server/internal/bot/knowledge.go`. */
interface Passage extends Audience {
  kind: 'note' | 'oral' | 'question' | 'exercise';
  title: LocalizedText;
  text: LocalizedText;
  topic: LocalizedText;
  source: ResolvedCitation;
}

function describeAudience(courses: CourseFile[]): Audience {
  const categories = courses.map(({ value }) =>
    value.certificate === 'drone' ? 'drone' : value.category,
  );
  return { courseIds: courses.map(({ id }) => id), categories: [...new Set(categories)] };
}

function formatAnswer({ choices, correctKey, explanation }: Question): BilingualText {
  const choice = choices.find(({ key }) => key === correctKey);
  const formatText = (language: keyof BilingualText): string =>
    `${choice?.text[language].replace(/\.$/, '')}. ${explanation[language]}`;
  return { en: formatText('en'), es: formatText('es') };
}

function listLessonPassages(
  lesson: BankLesson,
  listCourses: (itemIds: string[]) => CourseFile[],
): Passage[] {
  const topic = lesson.title;
  const lessonAudience = describeAudience(listCourses(lesson.items.map(({ id }) => id)));
  const notes = lesson.notes.map(({ heading, text, source }): Passage => ({
    kind: 'note',
    title: heading,
    text,
    topic,
    source,
    ...lessonAudience,
  }));
  const questions = lesson.items.flatMap(({ id, isTemplate, questions: variants, source }) =>
    variants
      .filter(({ retired }) => !retired)
      .map((question): Passage => ({
        kind: isTemplate || question.figure ? 'exercise' : 'question',
        title: question.stem,
        text: formatAnswer(question),
        topic,
        source,
        ...describeAudience(listCourses([id])),
      })),
  );
  return [...notes, ...questions];
}

/** Every study note, explanation and oral answer, with the courses that teach it. */
export function listPassages(context: ContentContext): Passage[] {
  const courses = loadCourseFiles(context);
  const itemIdsByCourse = courses.map((course) => {
    const lessons = buildCourseOutline(context, course).flatMap((unit) => unit.lessons);
    return new Set(lessons.flatMap((lesson) => lesson.items.map(({ id }) => id)));
  });
  const listCourses = (itemIds: string[]): CourseFile[] =>
    courses.filter((_, index) => itemIds.some((id) => itemIdsByCourse[index]?.has(id)));

  const oralPassages = loadOralItems(context).map((item): Passage => ({
    kind: 'oral',
    title: { en: item.question },
    text: { en: formatModelAnswer(item) },
    topic: { en: item.source.heading },
    source: item.source,
    ...describeAudience(courses.filter((course) => findCourseCode(item, course))),
  }));
  return [
    ...[...loadLessons(context).values()].flatMap((lesson) =>
      listLessonPassages(lesson, listCourses),
    ),
    ...oralPassages,
  ];
}
