import type { ReactElement } from 'react';

import { Button } from '@/components/button';

import type { Round } from '../use-round';

export function ContinueButton({ round }: { round: Round }): ReactElement {
  const isLast = round.problemIndex === round.problemCount - 1;
  return <Button label={isLast ? 'See your score' : 'Continue'} onPress={round.advance} />;
}
