import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { ErrorView, LoadingView } from '@/components/state-views';
import { useProfile } from '@/features/profile';
import type { CalendarDate } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

import { GameIntro } from '../components/game-intro';
import { GameResult } from '../components/game-result';
import { RoundView } from '../components/round-view';
import { listDailyRounds } from '../daily-rounds';
import { useGameItems, usePlaysByDate } from '../queries';
import { useGameProgress } from '../use-game-progress';

/** Holding the date keeps the rounds the same when a game runs past midnight. */
interface OpenRound {
  date: CalendarDate;
  index: number;
}

export function GameScreen(): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const plays = usePlaysByDate();
  const [openRound, setOpenRound] = useState<OpenRound>();
  const date = openRound?.date ?? today;
  const play = plays?.[date];
  const category = play?.category ?? profile.category;
  const { data: items, isError, refetch } = useGameItems(category);
  const game = { date, category, rounds: items ? listDailyRounds(items, category, date) : [] };
  const { chosenIndexes, answerRound } = useGameProgress(game);

  if (!items || !plays || !chosenIndexes) {
    return (
      <Screen title="Daily regulations game">
        {isError ? (
          <ErrorView message="Today’s rounds did not load." onRetry={() => void refetch()} />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }

  const round = openRound && game.rounds[openRound.index];
  if (round) {
    const isLastRound = openRound.index === game.rounds.length - 1;
    return (
      <RoundView
        key={round.item.id}
        round={round}
        results={chosenIndexes.map(
          (chosenIndex, index) => chosenIndex === game.rounds[index]?.correctIndex,
        )}
        chosenIndex={chosenIndexes[openRound.index]}
        isLastRound={isLastRound}
        onAnswer={answerRound}
        onContinue={() =>
          setOpenRound(isLastRound ? undefined : { date, index: openRound.index + 1 })
        }
        onClose={() => setOpenRound(undefined)}
      />
    );
  }
  if (play) return <GameResult game={game} play={play} plays={plays} />;
  return (
    <GameIntro
      game={game}
      plays={plays}
      answeredCount={chosenIndexes.length}
      onPlay={() => setOpenRound({ date, index: chosenIndexes.length })}
    />
  );
}
