import type { Schemas } from '@/api/schemas';
import type { Course } from '@/content/course-schema';

export type HomeworkItem = Schemas['HomeworkItem'];

export interface ItemOption {
  item: HomeworkItem;
  caption: string;
}

export const MAX_ITEM_COUNT = 20;

export function getItemKey({ kind, courseId, subjectId, unitIds = [] }: HomeworkItem): string {
  return [kind, courseId, subjectId, ...unitIds].join(':');
}

export function toggleItem(items: readonly HomeworkItem[], item: HomeworkItem): HomeworkItem[] {
  const otherItems = items.filter((other) => getItemKey(other) !== getItemKey(item));
  return otherItems.length < items.length ? otherItems : [...items, item];
}

export function listLessonOptions(course: Course): ItemOption[] {
  return course.units.flatMap((unit, unitIndex) =>
    unit.lessonIds
      .flatMap((lessonId) => course.lessons[lessonId] ?? [])
      .map(({ id, title }): ItemOption => ({
        item: { kind: 'lesson', title: title.en, courseId: course.id, subjectId: id },
        caption: `Unit ${unitIndex + 1} · ${unit.title.en}`,
      })),
  );
}

export function listTestOptions({ id: courseId, tests, units }: Course): ItemOption[] {
  const knowledgeTest: ItemOption = {
    item: { kind: 'knowledge', title: 'Knowledge test', courseId },
    caption: 'Full length, in the FAA’s format',
  };
  return [
    ...(tests.length > 0 ? [knowledgeTest] : []),
    {
      item: { kind: 'checkride', title: 'Practice checkride', courseId },
      caption: 'Every ACS area',
    },
    ...units.map(({ id, title }, unitIndex): ItemOption => ({
      item: { kind: 'stage', title: `Stage check: ${title.en}`, courseId, unitIds: [id] },
      caption: `Unit ${unitIndex + 1}`,
    })),
  ];
}
