import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/utils/navigation-types';

import { AircraftQuiz } from '../components/aircraft-quiz';
import { HandbookLoader } from '../components/handbook-loader';

export function AircraftQuizScreen({ route }: ScreenProps<'AircraftQuiz'>): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <HandbookLoader aircraftId={route.params.aircraftId}>
      {(aircraft, handbook) => (
        <AircraftQuiz
          key={roundIndex}
          aircraft={aircraft}
          handbook={handbook}
          onRestart={() => setRoundIndex(roundIndex + 1)}
        />
      )}
    </HandbookLoader>
  );
}
