import { useLocalValue } from '@/sync';

import { chatHistory } from '../chat-history';

export function BotPreloader(): null {
  useLocalValue(chatHistory);
  return null;
}
