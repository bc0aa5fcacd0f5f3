import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ConnectionError, getErrorMessage, hasStatus } from '@/api/errors';
import { Button } from '@/components/button';
import { BotBubble, UserBubble } from '@/components/chat-bubbles';
import { Text } from '@/components/text';
import { FREE_BOT_QUESTIONS_PER_DAY } from '@/features/pro';
import { useThemeColors } from '@/theme/theme-provider';

interface UnansweredViewProps {
  question: string;
  /** Null while the request is in flight. */
  error: Error | null;
  onRetry: () => void;
  onUnlock: () => void;
}

export function UnansweredView({
  question,
  error,
  onRetry,
  onUnlock,
}: UnansweredViewProps): ReactElement {
  const colors = useThemeColors();
  const isLocked = hasStatus(error, 402);
  return (
    <View className="gap-3 pb-4">
      <UserBubble text={question} />
      {!error && (
        <BotBubble pose="thinking">
          <View className="flex-row items-center gap-2">
            <ActivityIndicator color={colors.primary.fill} />
            <Text tone="muted">Looking it up…</Text>
          </View>
        </BotBubble>
      )}
      {isLocked && (
        <BotBubble pose="wave">
          <Text>{`That’s your ${FREE_BOT_QUESTIONS_PER_DAY} free questions for today. You get more tomorrow, and Pro has no limit.`}</Text>
          <Button label="Ask with Pro" size="small" onPress={onUnlock} />
        </BotBubble>
      )}
      {error && !isLocked && (
        <BotBubble pose={error instanceof ConnectionError ? 'offline' : 'sad'}>
          <Text role="alert">{getErrorMessage(error)}</Text>
          <Button label="Retry" size="small" variant="outline" onPress={onRetry} />
        </BotBubble>
      )}
    </View>
  );
}
