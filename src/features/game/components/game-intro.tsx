import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { formatCalendarDate } from '@/utils/calendar-date';

import type { PlaysByDate } from '../game-history';
import type { DailyGame } from '../use-game-progress';
import { GameStreakCard } from './game-streak-card';

interface GameIntroProps {
  game: DailyGame;
  plays: PlaysByDate;
  answeredCount: number;
  onPlay: () => void;
}

export function GameIntro({ game, plays, answeredCount, onPlay }: GameIntroProps): ReactElement {
  return (
    <Screen
      title="Daily regulations game"
      footer={
        <Button
          label={answeredCount > 0 ? `Resume at round ${answeredCount + 1}` : 'Play'}
          onPress={onPlay}
        />
      }
    >
      <GradientBanner
        tone="violet"
        overline={formatCalendarDate(game.date, 'EEEE, MMM d')}
        title="Five quick rounds"
        subtitle={`Every ${game.category} pilot gets the same five today.`}
        illustration={<Mascot pose="reading" size={116} />}
      />
      <GameStreakCard plays={plays} today={game.date} />
      <ListGroup>
        <ListRow
          variant="plain"
          icon="balance-scale"
          tone="warning"
          title="Legal or not?"
          subtitle="Judge a situation"
        />
        <ListRow
          variant="plain"
          icon="input-numbers"
          title="Name the number"
          subtitle="Pick the limit in the rule"
        />
        <ListRow
          variant="plain"
          icon="spiral-calendar"
          tone="teal"
          title="One play a day"
          subtitle="Your first answer counts"
        />
      </ListGroup>
    </Screen>
  );
}
