import { getAcsPrefix, getAcsTaskCode } from '@/content/acs-codes';

import type { ContentContext } from '../context';
import { loadAcsEntries, type AcsEntry } from '../sources/acs';
import { loadCourseFiles, loadLessons, type BankItem, type CourseFile } from './bank';
import { buildCourseOutline, listOutlineItems } from './course-outline';
import { isCorrectChoiceLongest } from './question-rules';

const COLUMN_TITLES = [
  'course',
  'units',
  'lessons',
  'questions',
  'category-only',
  'drawn',
  'official',
  'templates',
  'longest',
  'tasks',
  'knowledge',
];

/** An ACS text without a class list such as "(ASEL, ASES)" applies to every class. */
function appliesToClass(text: string, aircraftClass: string): boolean {
  const classNames: string[] = text.match(/\bA[SM]E[LS]\b/g) ?? [];
  return classNames.length === 0 || classNames.includes(aircraftClass);
}

function listApplicableEntries(context: ContentContext, { value: course }: CourseFile): AcsEntry[] {
  const entries = loadAcsEntries(context);
  return [...entries.values()].filter(({ code, text }) => {
    if (!course.acsPrefixes.includes(getAcsPrefix(code))) return false;
    const { aircraftClass, addedRatingTo } = course;
    const taskTitle = entries.get(getAcsTaskCode(code))?.text ?? '';
    if (addedRatingTo && appliesToClass(taskTitle, addedRatingTo)) return false;
    return (
      !aircraftClass || [taskTitle, text].every((value) => appliesToClass(value, aircraftClass))
    );
  });
}

/** A code covers itself, its task and its parent element: `K3c` covers `K3`. */
function listCoveredCodes(items: BankItem[]): Set<string> {
  const acsCodes = items.flatMap((item) => item.questions[0].acsCodes);
  return new Set(
    acsCodes.flatMap((code) => [code, getAcsTaskCode(code), code.replace(/[a-z]+$/, '')]),
  );
}

function formatShare(count: number, total: number): string {
  return total === 0 ? '-' : `${count} (${Math.round((100 * count) / total)}%)`;
}

function formatTable(rows: string[][]): string[] {
  const widths = COLUMN_TITLES.map((_, index) =>
    Math.max(...rows.map((row) => row[index]?.length ?? 0)),
  );
  return rows.map((row) =>
    row
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

function describeCourse(
  context: ContentContext,
  course: CourseFile,
): { row: string[]; uncoveredCodes: string[] } {
  const outline = buildCourseOutline(context, course);
  const items = listOutlineItems(outline);
  const questions = items.map((item) => item.questions[0]);
  const otherPrefixes = loadCourseFiles(context)
    .filter(({ value }) => value.category !== course.value.category)
    .flatMap(({ value }) => value.acsPrefixes);
  const coveredCodes = listCoveredCodes(items);
  const entries = listApplicableEntries(context, course).filter(
    ({ kind }) => kind === 'task' || kind === 'knowledge',
  );
  const formatCoverage = (kind: AcsEntry['kind']): string => {
    const codes = entries.filter((entry) => entry.kind === kind).map(({ code }) => code);
    const share = formatShare(codes.filter((code) => coveredCodes.has(code)).length, codes.length);
    return share.replace(' ', `/${codes.length} `);
  };
  const row = [
    course.value.published ? course.id : `${course.id} (unpublished)`,
    String(outline.length),
    String(outline.flatMap((unit) => unit.lessons).length),
    String(items.length),
    String(
      questions.filter(
        ({ acsCodes }) => !acsCodes.some((code) => otherPrefixes.includes(getAcsPrefix(code))),
      ).length,
    ),
    formatShare(
      questions.filter(({ figure }) => figure && figure.type !== 'official').length,
      items.length,
    ),
    formatShare(questions.filter(({ figure }) => figure?.type === 'official').length, items.length),
    String(items.filter((item) => item.isTemplate).length),
    formatShare(questions.filter(isCorrectChoiceLongest).length, items.length),
    formatCoverage('task'),
    formatCoverage('knowledge'),
  ];
  return {
    row,
    uncoveredCodes: entries.map(({ code }) => code).filter((code) => !coveredCodes.has(code)),
  };
}

/** With `listsUncoveredCodes`, each course's uncovered tasks and knowledge elements follow. */
export function formatCourseReport(
  context: ContentContext,
  listsUncoveredCodes: boolean,
): string[] {
  const reports = loadCourseFiles(context).map((course) => ({
    id: course.id,
    ...describeCourse(context, course),
  }));
  const items = [...loadLessons(context).values()].flatMap((lesson) => lesson.items);
  const officialCount = items.filter(
    (item) => item.questions[0].figure?.type === 'official',
  ).length;
  const templateCount = items.filter((item) => item.isTemplate).length;
  return [
    ...formatTable([COLUMN_TITLES, ...reports.map(({ row }) => row)]),
    `${items.length} distinct questions, of which ${templateCount} are templates and ${officialCount} use an official figure.`,
    ...(listsUncoveredCodes ? reports : []).map(
      ({ id, uncoveredCodes }) => `Uncovered in ${id}: ${uncoveredCodes.join(' ')}`,
    ),
  ];
}
