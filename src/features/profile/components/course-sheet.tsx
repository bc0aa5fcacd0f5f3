import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/option-card';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showSaveError } from '@/components/show-save-error';
import type { CourseSummary } from '@/content/course-schema';
import { COURSES } from '@/content/courses';

import { CATEGORY_OPTIONS, CERTIFICATE_OPTIONS } from '../course-options';
import { useProfile, useUpdateProfile } from '../use-profile';

const CATEGORY_SEGMENTS = [...new Set(COURSES.map((course) => course.category))].map(
  (category) => ({
    value: category,
    label: CATEGORY_OPTIONS[category].title,
  }),
);

interface CourseSheetProps {
  visible: boolean;
  onClose(): void;
}

export function CourseSheet({ visible, onClose }: CourseSheetProps): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [shownCategory, setShownCategory] = useState(profile.category);

  function switchCourse({ id, certificate, category }: CourseSummary): void {
    onClose();
    updateProfile({ courseId: id, certificate, category }).catch(showSaveError);
  }

  return (
    <Sheet visible={visible} title="Your course" onClose={onClose}>
      <View className="gap-2">
        {CATEGORY_SEGMENTS.length > 1 && (
          <SegmentedControl
            label="Aircraft category"
            options={CATEGORY_SEGMENTS}
            value={shownCategory}
            onChange={setShownCategory}
          />
        )}
        {COURSES.filter((course) => course.category === shownCategory).map((course) => (
          <OptionCard
            key={course.id}
            {...CERTIFICATE_OPTIONS[course.certificate]}
            selected={course.id === profile.courseId}
            onPress={() => switchCourse(course)}
          />
        ))}
        <Text variant="caption" tone="muted" className="pt-1 text-center">
          Each course keeps its own progress.
        </Text>
      </View>
    </Sheet>
  );
}
