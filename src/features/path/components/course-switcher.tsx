import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { getCourseSummary } from '@/content/courses';
import { CourseSheet, useProfile } from '@/features/profile';

export function CourseSwitcher(): ReactElement {
  const { courseId } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getCourseSummary(courseId)?.shortTitle ?? 'Choose a course';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Change course, ${title}`}
        className="min-h-11 max-w-full flex-row items-center gap-1 self-start active:opacity-60"
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="heading" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Icon icon={ChevronDown} size={20} />
      </Pressable>
      <CourseSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
