import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Dialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import { useProfile } from '@/features/profile';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChatWelcome } from '../components/chat-welcome';
import { Composer } from '../components/composer';
import { ExchangeList } from '../components/exchange-list';
import { UnansweredView } from '../components/unanswered-view';
import { listSuggestions } from '../suggestions';
import { useChat } from '../use-chat';

export function BotScreen({ navigation, route }: ScreenProps<'Bot'>): ReactElement {
  const chat = useChat();
  const { exchanges = [], unanswered, remainingCount } = chat;
  const isOnline = useIsOnline();
  const suggestions = listSuggestions(useProfile()).filter(
    ({ question }) => !exchanges.some((exchange) => exchange.question === question),
  );
  const [isClearing, setIsClearing] = useState(false);
  const isLoaded = chat.exchanges !== undefined;
  const isEmpty = exchanges.length === 0 && !unanswered;

  const routeQuestion = route.params?.question?.trim();
  const askRouteQuestion = useEffectEvent((question: string) => {
    navigation.setParams({ question: undefined });
    if (exchanges.at(-1)?.question !== question) chat.askQuestion(question);
  });
  useEffect(() => {
    if (isLoaded && routeQuestion) askRouteQuestion(routeQuestion);
  }, [isLoaded, routeQuestion]);

  return (
    <Screen
      scroll={false}
      padded={false}
      headerCenter={
        <>
          <Text role="heading" variant="heading">
            Study bot
          </Text>
          {remainingCount !== undefined && (
            <Text
              variant="small"
              tone={remainingCount === 0 ? 'warning' : 'muted'}
            >{`${remainingCount} left today`}</Text>
          )}
        </>
      }
      headerRight={
        exchanges.length > 0 && (
          <IconButton
            icon={Trash}
            label="Clear chat"
            disabled={chat.isPending}
            onPress={() => setIsClearing(true)}
          />
        )
      }
      footer={
        <>
          {!isOnline && !unanswered && (
            <Notice icon={WifiOff} message="Needs connection. Past answers still work." />
          )}
          <Composer
            suggestions={isEmpty || !isOnline ? [] : suggestions}
            disabled={!isLoaded || chat.isPending}
            onAsk={chat.askQuestion}
          />
        </>
      }
    >
      {!isLoaded && <LoadingView />}
      {isLoaded && isEmpty && <ChatWelcome suggestions={suggestions} onAsk={chat.askQuestion} />}
      {isLoaded && !isEmpty && (
        <ExchangeList
          exchanges={exchanges}
          footer={
            unanswered && (
              <UnansweredView
                {...unanswered}
                onRetry={() => chat.askQuestion(unanswered.question)}
                onUnlock={() => chat.unlockQuestion(unanswered.question)}
              />
            )
          }
        />
      )}
      <Dialog
        visible={isClearing}
        title="Clear this chat?"
        message="Your questions and their answers are removed from this phone."
        confirmLabel="Clear"
        tone="danger"
        onConfirm={() => {
          setIsClearing(false);
          chat.clearHistory();
        }}
        onCancel={() => setIsClearing(false)}
      />
    </Screen>
  );
}
