import type { ReactElement } from 'react';

import type { Schemas } from '@/api/schemas';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { getCourseSummary } from '@/content/courses';
import { PilotBanner } from '@/features/community';
import { formatCalendarDate } from '@/utils/calendar-date';

import { describeLastActivity, isSlipping, listSlippingReasons } from '../labels';

export function StudentHeader({ student }: { student: Schemas['RosterStudent'] }): ReactElement {
  const { displayName, courseId, checkrideDate } = student;
  return (
    <>
      <PilotBanner
        tone="violet"
        overline={getCourseSummary(courseId)?.title}
        displayName={displayName}
        subtitle={describeLastActivity(student)}
      >
        <Pill
          icon="spiral-calendar"
          tone="violet"
          className="mt-1 self-start"
          label={
            checkrideDate ? `Checkride ${formatCalendarDate(checkrideDate)}` : 'No checkride date'
          }
        />
      </PilotBanner>
      {isSlipping(student) && (
        <Notice tone="danger" title="Slipping" message={listSlippingReasons(student).join(' · ')} />
      )}
    </>
  );
}
