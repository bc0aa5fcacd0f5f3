import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';

import type { PlayableQuestion } from '../playable-question';
import { BookmarkButton } from './bookmark-button';
import { ReportSheet } from './report-sheet';

/** Ask the bot, bookmark, and report a problem. */
export function QuestionActions({ question }: { question: PlayableQuestion }): ReactElement {
  const navigation = useNavigation();
  const [isReportOpen, setIsReportOpen] = useState(false);

  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={MessageCircleQuestionMark}
        label="Ask about this"
        onPress={() => navigation.navigate('Bot', { question: question.stem.en })}
      />
      {question.lessonId !== undefined && <BookmarkButton questionId={question.id} />}
      <IconButton icon={Flag} label="Report a problem" onPress={() => setIsReportOpen(true)} />
      <ReportSheet
        questionId={question.id}
        visible={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </View>
  );
}
