import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { type Language, TOPICS } from '@/features/questions';
import { useThemeColors } from '@/theme/theme-provider';

import type { PathUnit } from '../course-path';

interface UnitHeaderProps {
  unit: PathUnit;
  language: Language;
  onOpenGuide: () => void;
}

export function UnitHeader({ unit, language, onOpenGuide }: UnitHeaderProps): ReactElement {
  const colors = useThemeColors();
  const { tone } = TOPICS[unit.topic];
  const doneCount = unit.nodes.filter((node) => node.isDone).length;
  const status =
    unit.isSkipped && doneCount === 0
      ? 'Skipped by placement'
      : `${doneCount} of ${unit.nodes.length} done`;

  return (
    <PressableCard
      filled
      tone={tone}
      padding="compact"
      label={`Unit ${unit.unitNumber} guide, ${unit.title[language]}, ${status}`}
      className="py-3"
      contentClassName="flex-row items-center gap-3"
      onPress={onOpenGuide}
    >
      <View className="flex-1">
        <Text variant="label" onFill={tone}>
          Unit {unit.unitNumber} · {status}
        </Text>
        <Text variant="heading" onFill={tone}>
          {unit.title[language]}
        </Text>
      </View>
      <Icon icon={BookOpen} size={26} color={colors[tone].onFill} />
    </PressableCard>
  );
}
