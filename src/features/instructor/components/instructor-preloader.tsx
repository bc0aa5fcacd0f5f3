import { useRecords } from '@/sync';

import { instructorLinks, useHomework } from '../use-homework';

/** Loads what "My instructors" reads. */
export function InstructorPreloader(): null {
  useRecords(instructorLinks);
  useHomework();
  return null;
}
