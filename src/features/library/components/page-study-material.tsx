import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { CourseQuestion } from '@/content/course-schema';
import type { LibraryNote } from '@/content/document-schema';
import { useProfile } from '@/features/profile';
import { formatCount } from '@/utils/format';

import { getFontStyle } from '../text-size';
import { HighlightedText } from './highlighted-text';

const COLLAPSED_QUESTION_COUNT = 3;

interface StudyNotesProps {
  notes: LibraryNote[];
  keyTerms: string[];
  fontSize: number;
}

export function StudyNotes({ notes, keyTerms, fontSize }: StudyNotesProps): ReactElement | null {
  const { language } = useProfile();
  if (notes.length === 0) return null;
  return (
    <>
      <SectionLabel title="Runup study notes" />
      {notes.map(({ heading, text }) => (
        <Card key={text.en} className="gap-1">
          <Text role="heading" weight="extrabold" style={getFontStyle(fontSize)}>
            {heading[language]}
          </Text>
          {language === 'es' && <Text style={getFontStyle(fontSize)}>{text.es}</Text>}
          <Text
            tone={language === 'es' ? 'muted' : 'default'}
            style={getFontStyle(language === 'es' ? fontSize - 2 : fontSize)}
          >
            <HighlightedText text={text.en} keyTerms={keyTerms} />
          </Text>
        </Card>
      ))}
    </>
  );
}

interface CitingQuestionsProps {
  questions: CourseQuestion[];
  drillTitle: string;
  /** Set when the official text is absent, so that the page still says what it teaches. */
  showsExplanations: boolean;
}

export function CitingQuestions({
  questions,
  drillTitle,
  showsExplanations,
}: CitingQuestionsProps): ReactElement | null {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (questions.length === 0) return null;
  const canExpand = !isExpanded && questions.length > COLLAPSED_QUESTION_COUNT;
  return (
    <>
      <SectionLabel
        title={`Cited by ${formatCount(questions.length, 'question')}`}
        action={canExpand ? { label: 'See all', onPress: () => setIsExpanded(true) } : undefined}
      />
      <ListGroup>
        {(canExpand ? questions.slice(0, COLLAPSED_QUESTION_COUNT) : questions).map((question) => (
          <View key={question.id} className="gap-0.5 p-3">
            <Text variant="small" tone="muted">
              {question.acsCode}
            </Text>
            <Text variant="caption" weight="extrabold">
              {question.stem.en}
            </Text>
            {showsExplanations && <Text variant="caption">{question.explanation.en}</Text>}
          </View>
        ))}
      </ListGroup>
      <Button
        label={`Drill ${formatCount(questions.length, 'question')}`}
        variant="outline"
        onPress={() =>
          navigation.dispatch(
            StackActions.push('Drill', {
              questionIds: questions.map(({ id }) => id),
              title: drillTitle,
            }),
          )
        }
      />
    </>
  );
}
