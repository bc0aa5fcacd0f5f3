import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { FigureCard } from '@/components/figures/figure-card';
import type { CourseNote } from '@/content/course-schema';
import { SourceLink } from '@/features/library';
import { type Language, TranslatedText } from '@/features/questions';
import type { Tone } from '@/theme/colors';

interface NoteCardProps {
  note: CourseNote;
  language: Language;
  tone: Tone;
  /** Replaces the source link's navigation. */
  onOpenSource?: () => void;
}

export function NoteCard({ note, language, tone, onOpenSource }: NoteCardProps): ReactElement {
  return (
    <Card className="gap-2">
      <TranslatedText
        role="heading"
        variant="subheading"
        tone={tone}
        text={note.heading}
        language={language}
      />
      <TranslatedText text={note.text} language={language} />
      {note.figure && <FigureCard figure={note.figure} />}
      <SourceLink citation={note.source} onPress={onOpenSource} />
    </Card>
  );
}
