import { getAcsPrefix } from '@/content/acs-codes';
import { oralFileSchema, type OralQuestion } from '@/content/oral-schema';

import { memoizeByContext } from '../context';
import { resolveCitation } from '../sources/citations';
import type { CourseFile } from '../study/bank';

export interface OralItem extends Omit<OralQuestion, 'acsCode'> {
  file: string;
  acsCodes: string[];
  courseIds: string[] | undefined;
}

export const loadOralItems = memoizeByContext((context): OralItem[] =>
  context.readYamlDirectory('content/oral', oralFileSchema).flatMap(({ file, value }) =>
    value.questions.map((question) => ({
      ...question,
      file,
      courseIds: value.courses,
      source: resolveCitation(context, question.source, {
        file,
        itemId: question.id,
        authoredTexts: question.keyPoints.map(({ text }) => text),
      }),
    })),
  ),
);

/** The code under which `course` asks `item`, or undefined when it does not. */
export function findCourseCode(item: OralItem, course: CourseFile): string | undefined {
  if (item.courseIds && !item.courseIds.includes(course.id)) return undefined;
  return item.acsCodes.find((code) => course.value.acsPrefixes.includes(getAcsPrefix(code)));
}

export function formatModelAnswer({ keyPoints }: OralItem): string {
  return keyPoints.map(({ text }) => text).join(' ');
}
