/** One scored part of a session: a problem, or a standard that a flight had to meet. */
export interface Check {
  title: string;
  detail: string;
  passed: boolean;
}

export interface TrainerResult {
  scorePercent: number;
  passed: boolean;
  checks: Check[];
}

const ROUND_PASS_PERCENT = 80;

function computeScorePercent(checks: Check[]): number {
  return Math.round((100 * checks.filter(({ passed }) => passed).length) / checks.length);
}

export function scoreRound(checks: Check[]): TrainerResult {
  const scorePercent = computeScorePercent(checks);
  return { scorePercent, passed: scorePercent >= ROUND_PASS_PERCENT, checks };
}

/** As on a checkride, one missed standard fails the flight. */
export function scoreFlight(checks: Check[]): TrainerResult {
  return {
    scorePercent: computeScorePercent(checks),
    passed: checks.every(({ passed }) => passed),
    checks,
  };
}
