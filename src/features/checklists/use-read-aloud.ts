import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

import { formatSpokenStep, type ChecklistStep } from './rules/checklist-content';

interface ReadAloud {
  /** Null while nothing is being read. */
  spokenIndex: number | null;
  toggleReading: () => void;
}

export function useReadAloud(steps: readonly ChecklistStep[]): ReadAloud {
  const { speech } = useServices();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const step = stepIndex === null ? undefined : steps[stepIndex];
  const spokenText = step && formatSpokenStep(step);

  useEffect(() => {
    if (!isFocused || stepIndex === null || !spokenText) return;
    let isSpeaking = true;
    void speech.speak(spokenText).then(() => {
      if (!isSpeaking) return;
      isSpeaking = false;
      setStepIndex(stepIndex + 1);
    });
    return () => {
      if (isSpeaking) speech.stop();
      isSpeaking = false;
    };
  }, [isFocused, speech, spokenText, stepIndex]);

  return {
    spokenIndex: step ? stepIndex : null,
    toggleReading: () => setStepIndex(step ? null : 0),
  };
}
