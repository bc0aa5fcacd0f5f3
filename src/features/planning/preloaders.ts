import { useLocalValue } from '@/sync';

import { handLog } from './log/hand-log';

/** Loads the stored worksheet of the hand log screen. */
export function HandLogPreloader(): null {
  useLocalValue(handLog);
  return null;
}
