import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { KeyPoint } from '@/content/oral-schema';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses, tintClasses } from '@/theme/tone-classes';

interface KeyPointListProps {
  keyPoints: KeyPoint[];
  hits: boolean[];
  /** Without it the grades are read-only. */
  onOverrule?: (keyPointIndex: number) => void;
}

export function KeyPointList({ keyPoints, hits, onOverrule }: KeyPointListProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="gap-2">
      {keyPoints.map(({ text }, index) => {
        const tone = hits[index] ? 'success' : 'danger';
        return (
          <Pressable
            key={text}
            role="checkbox"
            aria-label={text}
            aria-checked={hits[index]}
            disabled={!onOverrule}
            onPress={() => onOverrule?.(index)}
            className={`min-h-11 flex-row items-center gap-3 rounded-button p-3 active:opacity-60 ${tintClasses[tone]}`}
          >
            <View
              className={`h-7 w-7 items-center justify-center rounded-full ${fillClasses[tone]}`}
            >
              <Icon icon={hits[index] ? Check : X} size={18} color={colors[tone].onFill} />
            </View>
            <Text className="flex-1">{text}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
