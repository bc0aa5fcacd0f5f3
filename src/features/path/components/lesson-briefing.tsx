import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useDeferredItems } from '@/components/deferred-content';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import type { CourseLesson } from '@/content/course-schema';
import { useProfile } from '@/features/profile';
import { TOPICS } from '@/features/questions';

import { NoteCard } from './note-card';

const START_LABEL = { en: 'Start lesson', es: 'Empezar la lección' };
const VISIBLE_NOTE_COUNT = 2;

interface LessonBriefingProps {
  lesson: CourseLesson;
  onStart: () => void;
}

export function LessonBriefing({ lesson, onStart }: LessonBriefingProps): ReactElement {
  const { language } = useProfile();
  const topic = TOPICS[lesson.topic];
  const notes = useDeferredItems(lesson.notes, VISIBLE_NOTE_COUNT);

  return (
    <Screen
      header="close"
      title="Briefing"
      footer={<Button label={START_LABEL[language]} onPress={onStart} />}
    >
      <GradientBanner
        tone={topic.tone}
        overline={topic.title[language]}
        title={lesson.title[language]}
        subtitle={language === 'en' ? undefined : lesson.title.en}
        illustration={<Mascot pose="reading" size={104} />}
      />
      {notes.map((note) => (
        <NoteCard key={note.heading.en} note={note} language={language} tone={topic.tone} />
      ))}
    </Screen>
  );
}
