import { type Course, type CourseUnit, MAX_LESSON_SLOT_COUNT } from '@/content/course-schema';
import type { BilingualText } from '@/content/study-schema';
import type { CourseProgress } from '@/features/progress';
import type { Score } from '@/study/scores';

import { countUnitCheckrideQuestions } from './path-questions';

const UNIT_CHECKRIDE_TITLE: BilingualText = { en: 'Unit checkride', es: 'Checkride de la unidad' };

export interface PathNode {
  kind: 'lesson' | 'unitCheckride';
  /** The lesson's ID, or the unit's for a checkride. */
  subjectId: string;
  title: BilingualText;
  questionCount: number;
  isDone: boolean;
  bestScore?: Score;
}

export interface PathUnit extends CourseUnit {
  unitNumber: number;
  /** The placement test skipped it. It stays open. */
  isSkipped: boolean;
  nodes: PathNode[];
}

export interface CoursePath {
  units: PathUnit[];
  /** The first unfinished node outside skipped units. `undefined` when the course is complete. */
  currentNode: PathNode | undefined;
}

function buildUnitNodes(course: Course, unit: CourseUnit, progress: CourseProgress): PathNode[] {
  const lessonNodes = unit.lessonIds
    .flatMap((lessonId) => course.lessons[lessonId] ?? [])
    .map(({ id, title, slots }): PathNode => ({
      kind: 'lesson',
      subjectId: id,
      title,
      questionCount: Math.min(slots.length, MAX_LESSON_SLOT_COUNT),
      isDone: id in progress.lessons,
      bestScore: progress.lessons[id]?.bestScore,
    }));
  const checkride = progress.unitCheckrides[unit.id];
  return [
    ...lessonNodes,
    {
      kind: 'unitCheckride',
      subjectId: unit.id,
      title: UNIT_CHECKRIDE_TITLE,
      questionCount: countUnitCheckrideQuestions(course, unit),
      isDone: checkride?.passed ?? false,
      bestScore: checkride?.bestScore,
    },
  ];
}

/** The unfinished nodes outside skipped units, in path order. */
export function listRemainingNodes(units: readonly PathUnit[]): PathNode[] {
  return units
    .filter((unit) => !unit.isSkipped)
    .flatMap((unit) => unit.nodes.filter((node) => !node.isDone));
}

export function buildCoursePath(course: Course, progress: CourseProgress): CoursePath {
  const units = course.units.map((unit, unitIndex) => ({
    ...unit,
    unitNumber: unitIndex + 1,
    isSkipped: progress.skippedUnitIds?.includes(unit.id) ?? false,
    nodes: buildUnitNodes(course, unit, progress),
  }));
  return { units, currentNode: listRemainingNodes(units)[0] };
}
