import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Confetti } from '@/components/confetti';
import { Mascot } from '@/components/mascot';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { SourceLink } from '@/features/library';
import { useServices } from '@/services/services-context';

import { ROUND_COUNT } from '../daily-rounds';
import {
  computeGameStreak,
  countCorrectRounds,
  formatShareMessage,
  type Play,
  type PlaysByDate,
} from '../game-history';
import type { DailyGame } from '../use-game-progress';
import { GameStreakCard } from './game-streak-card';
import { RoundMarks } from './round-marks';

interface GameResultProps {
  game: DailyGame;
  play: Play;
  plays: PlaysByDate;
}

export function GameResult({ game, play, plays }: GameResultProps): ReactElement {
  const { exporter } = useServices();
  const correctCount = countCorrectRounds(play);

  function shareResult(): void {
    exporter
      .shareMessage(formatShareMessage(play, game.date, computeGameStreak(plays, game.date)))
      .catch(() => showToast({ message: 'Sharing did not open. Try again.', tone: 'danger' }));
  }

  return (
    <Screen
      title="Daily regulations game"
      footer={<Button label="Share result" icon={Share2} onPress={shareResult} />}
    >
      <View className="items-center">
        <View className="items-center justify-center">
          <Mascot
            pose={correctCount > ROUND_COUNT / 2 ? 'celebrate' : 'thinking'}
            size={140}
            halo
          />
          {correctCount === ROUND_COUNT && <Confetti radius={110} />}
        </View>
        <Text role="heading" variant="score">
          {correctCount} of {ROUND_COUNT}
        </Text>
        <Text tone="muted" className="text-center">
          Five new rounds arrive at midnight.
        </Text>
      </View>
      <RoundMarks results={play.results} />
      <GameStreakCard plays={plays} today={game.date} />
      <SectionLabel title="Today’s rules" />
      {game.rounds.map(({ item, choices, correctIndex }, index) => (
        <Card key={item.id} padding="compact" className="gap-2">
          <Text variant="strong">{item.prompt}</Text>
          <View className="flex-row flex-wrap gap-2">
            <Pill label={choices[correctIndex] ?? ''} tone="primary" />
            <Pill
              label={play.results[index] ? 'You got it' : 'Missed'}
              tone={play.results[index] ? 'success' : 'danger'}
            />
          </View>
          <Text>{item.rule}</Text>
          <SourceLink citation={item.source} />
        </Card>
      ))}
    </Screen>
  );
}
