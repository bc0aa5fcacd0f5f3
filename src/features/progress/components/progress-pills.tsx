import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/pill';
import { formatCount, formatInteger } from '@/utils/format';

import { useProgress } from '../use-progress';
import { StreakSheet } from './streak-sheet';

/** The streak and XP of a tab's header. Either one opens the streak sheet. */
export function ProgressPills({ showsXp = true }: { showsXp?: boolean }): ReactElement | null {
  const progress = useProgress();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!progress) return null;

  return (
    <View className="flex-row items-center gap-2">
      <Pill
        size="large"
        tone="streak"
        icon="fire"
        label={formatInteger(progress.streak)}
        aria-label={`Streak: ${formatCount(progress.streak, 'day')}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {showsXp && (
        <Pill
          size="large"
          tone="warning"
          icon="high-voltage"
          label={formatInteger(progress.xp)}
          aria-label={`${formatInteger(progress.xp)} XP`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <StreakSheet
        progress={progress}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
