import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

/** Speaks `text` each time it changes, until the screen is left. Returns a function that repeats it. */
export function useExaminerVoice(text: string, isEnabled: boolean): () => void {
  const { speech } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isEnabled && isFocused) void speech.speak(text);
    return () => speech.stop();
  }, [isEnabled, isFocused, speech, text]);

  return () => {
    speech.stop();
    void speech.speak(text);
  };
}
