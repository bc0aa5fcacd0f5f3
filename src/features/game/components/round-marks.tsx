import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses } from '@/theme/tone-classes';

import { ROUND_COUNT } from '../daily-rounds';

/** One mark a round. Rounds beyond `results` are still to be played. */
export function RoundMarks({ results }: { results: boolean[] }): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-label={`${results.filter(Boolean).length} correct of ${results.length} played`}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: ROUND_COUNT }, (_, index) => {
        const isPlayed = index < results.length;
        const tone = results[index] ? 'success' : 'danger';
        return (
          <View
            key={index}
            className={cx(
              'h-7 flex-1 items-center justify-center rounded-lg',
              isPlayed ? fillClasses[tone] : 'bg-track',
            )}
          >
            {isPlayed && (
              <Icon icon={results[index] ? Check : X} size={18} color={colors[tone].onFill} />
            )}
          </View>
        );
      })}
    </View>
  );
}
