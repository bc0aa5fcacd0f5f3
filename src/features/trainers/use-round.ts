import { useState } from 'react';

import { useServices } from '@/services/services-context';

import type { Check } from './results';

export interface Round {
  problemIndex: number;
  problemCount: number;
  checks: Check[];
  /** The current problem's result, once it is answered. */
  check: Check | undefined;
  recordCheck(check: Check): void;
  advance(): void;
}

/** A fixed number of problems, each answered once. It is over when the index reaches the count. */
export function useRound(problemCount: number): Round {
  const { haptics } = useServices();
  const [problemIndex, setProblemIndex] = useState(0);
  const [checks, setChecks] = useState<Check[]>([]);
  return {
    problemIndex,
    problemCount,
    checks,
    check: checks[problemIndex],
    recordCheck(check) {
      haptics.play(check.passed ? 'success' : 'error');
      setChecks([...checks.slice(0, problemIndex), check]);
    },
    advance: () => setProblemIndex(checks.length),
  };
}
