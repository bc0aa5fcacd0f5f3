import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import type { Course, CourseUnit } from '@/content/course-schema';
import type { Citation } from '@/content/study-schema';
import { useProfile } from '@/features/profile';
import { TOPICS } from '@/features/questions';

import { NoteCard } from './note-card';

interface UnitGuideSheetProps {
  course: Course;
  unit: CourseUnit;
  onDismissed: () => void;
}

/** Every study note of a unit. It opens when it is mounted. */
export function UnitGuideSheet({ course, unit, onDismissed }: UnitGuideSheetProps): ReactElement {
  const navigation = useNavigation();
  const { language } = useProfile();
  const [isVisible, setIsVisible] = useState(true);
  const requestedSource = useRef<Citation>(undefined);
  const items = unit.lessonIds
    .flatMap((lessonId) => course.lessons[lessonId] ?? [])
    .flatMap((lesson) => lesson.notes.map((note, noteIndex) => ({ lesson, note, noteIndex })));

  function requestSource({ doc, locator, keyTerms }: Citation): void {
    requestedSource.current = { doc, locator, keyTerms };
    setIsVisible(false);
  }

  function handleDismissed(): void {
    if (requestedSource.current) navigation.navigate('LibraryReader', requestedSource.current);
    onDismissed();
  }

  return (
    <Sheet
      visible={isVisible}
      scroll={false}
      title={unit.title[language]}
      onClose={() => setIsVisible(false)}
      onDismissed={handleDismissed}
    >
      <FlashList
        data={items}
        keyExtractor={({ lesson, noteIndex }) => `${lesson.id}:${noteIndex}`}
        renderItem={({ item: { lesson, note, noteIndex } }) => (
          <View className="gap-2 pb-3">
            {noteIndex === 0 && <SectionLabel title={lesson.title[language]} />}
            <NoteCard
              note={note}
              language={language}
              tone={TOPICS[unit.topic].tone}
              onOpenSource={() => requestSource(note.source)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}
