import { useCallPatterns } from './queries';

/** Loads the data of the Readbacks screen. */
export function ReadbacksPreloader(): null {
  useCallPatterns();
  return null;
}
