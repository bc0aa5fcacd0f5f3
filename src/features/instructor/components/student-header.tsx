import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { GradientBanner } from '@/components/gradient-banner';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { getCourseSummary } from '@/content/courses';
import { formatCalendarDate } from '@/utils/calendar-date';

import { describeLastActivity, isSlipping, listSlippingReasons } from '../labels';

export function StudentHeader({ student }: { student: Schemas['RosterStudent'] }): ReactElement {
  const { displayName, courseId, checkrideDate } = student;
  return (
    <>
      <GradientBanner
        tone="violet"
        overline={getCourseSummary(courseId)?.title}
        title={displayName}
        subtitle={describeLastActivity(student)}
        illustration={
          <View className="m-3 rounded-full bg-card p-1">
            <Avatar name={displayName} size={76} />
          </View>
        }
      >
        <Pill
          icon="spiral-calendar"
          tone="violet"
          className="mt-1 self-start"
          label={
            checkrideDate ? `Checkride ${formatCalendarDate(checkrideDate)}` : 'No checkride date'
          }
        />
      </GradientBanner>
      {isSlipping(student) && (
        <Notice tone="danger" title="Slipping" message={listSlippingReasons(student).join(' · ')} />
      )}
    </>
  );
}
