import { useNavigation } from '@react-navigation/native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';

import type { PlayableQuestion } from '../playable-question';
import { BookmarkButton } from './bookmark-button';
import { ReportButton } from './report-button';

/** Ask the bot, bookmark, and report a problem. */
export function QuestionActions({ question }: { question: PlayableQuestion }): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={MessageCircleQuestionMark}
        label="Ask about this"
        onPress={() => navigation.navigate('Bot', { question: question.stem.en })}
      />
      {question.lessonId !== undefined && <BookmarkButton questionId={question.id} />}
      <ReportButton questionId={question.id} />
    </View>
  );
}
