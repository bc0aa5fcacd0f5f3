import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';
import { useProfile } from '@/features/profile';
import { QuestionDrill, type PlayableQuestion } from '@/features/questions';
import type { ScreenProps } from '@/utils/navigation-types';

import { WeatherFallback } from '../components/weather-fallback';
import { isMetarCurrent } from '../decode-reports';
import { createDrillQuestions } from '../drill-questions';
import type { NearbyWeather } from '../queries';
import { useAirportWeather } from '../use-airport-weather';

const TITLE = 'Live weather';

function createQuestions({ stations, isSample }: NearbyWeather): PlayableQuestion[] {
  const currentStations = stations.flatMap(({ ident, metar }) =>
    metar && isMetarCurrent(metar, new Date()) ? [{ ident, metar }] : [],
  );
  const label = isSample
    ? { en: 'Sample report', es: 'Reporte de muestra' }
    : { en: 'Current report', es: 'Reporte actual' };
  return createDrillQuestions(currentStations, Math.random).map((question) => ({
    ...question,
    stem: { en: `${label.en}: ${question.stem.en}`, es: `${label.es}: ${question.stem.es}` },
  }));
}

function NoReportsScreen({ onExit }: { onExit: () => void }): ReactElement {
  return (
    <Screen title={TITLE} header="close">
      <EmptyView
        title="No current reports"
        message="No station near your home airport is reporting right now."
        action={{ label: 'Back to practice', onPress: onExit }}
      />
    </Screen>
  );
}

function WeatherDrill({
  weather,
  onExit,
}: {
  weather: NearbyWeather;
  onExit: () => void;
}): ReactElement {
  const [questions] = useState(() => createQuestions(weather));
  if (questions.length === 0) return <NoReportsScreen onExit={onExit} />;
  return (
    <QuestionDrill
      title={TITLE}
      questions={questions}
      attempt={{ kind: 'drill', subjectId: 'live-weather' }}
      onExit={onExit}
    />
  );
}

export function DrillScreen({ navigation }: ScreenProps<'WeatherDrill'>): ReactElement {
  const { isUnknownAirport, query } = useAirportWeather(useProfile().homeAirport);
  const exitDrill = (): void => navigation.goBack();
  if (isUnknownAirport) return <NoReportsScreen onExit={exitDrill} />;
  if (query.data) return <WeatherDrill weather={query.data} onExit={exitDrill} />;
  return (
    <Screen title={TITLE} header="close">
      <WeatherFallback query={query} />
    </Screen>
  );
}
