import { useBundledData } from '@/content/bundled-data';
import { useTestReportCodes, useWeakAreas } from '@/features/practice';
import { useProfile } from '@/features/profile';
import { useLocalValue, useProjection } from '@/sync';

import { oralHistory, sessionInProgress } from '../stored-state';

/** Loads what the mock oral's briefing reads. */
export function OralPreloader(): null {
  useBundledData(`oral/${useProfile().courseId}`);
  useLocalValue(sessionInProgress);
  useProjection(oralHistory);
  useTestReportCodes();
  useWeakAreas();
  return null;
}
