import { useNavigation } from '@react-navigation/native';
import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { addCalendarDays } from '@/utils/calendar-date';

import { describeLastActivity, listSlippingReasons } from '../labels';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

type Student = Schemas['RosterStudent'];

function RecentActivity({
  student: { today, recentActiveDates },
}: {
  student: Student;
}): ReactElement {
  const activeFlags = DAY_OFFSETS.map((offset) =>
    recentActiveDates.includes(addCalendarDays(today, offset)),
  );
  return (
    <View className="items-center gap-1">
      <View className="h-6 flex-row items-end gap-0.5">
        {activeFlags.map((isActive, index) => (
          <View
            key={index}
            className={cx('w-1.5 rounded-full', isActive ? 'h-6 bg-success' : 'h-2 bg-track')}
          />
        ))}
      </View>
      <Text variant="small" weight="bold" tone="muted">
        {activeFlags.filter(Boolean).length}/7 days
      </Text>
    </View>
  );
}

export function StudentRow({ student }: { student: Student }): ReactElement {
  const navigation = useNavigation();
  const { id, displayName, openHomeworkCount } = student;
  const reasons = listSlippingReasons(student);
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={describeLastActivity(student)}
      trailing={<RecentActivity student={student} />}
      onPress={() => navigation.navigate('Student', { studentId: id })}
    >
      {reasons.map((reason) => (
        <Pill key={reason} tone="danger" label={reason} className="mt-1 self-start" />
      ))}
      {openHomeworkCount > 0 && !student.hasOverdueHomework && (
        <Pill
          tone="violet"
          label={`${openHomeworkCount} homework due`}
          className="mt-1 self-start"
        />
      )}
    </ListRow>
  );
}
