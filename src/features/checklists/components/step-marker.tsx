import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses } from '@/theme/tone-classes';

interface StepMarkerProps {
  stepNumber: number;
  /** Shows a tick or a cross instead of `stepNumber`. */
  isCorrect?: boolean;
}

export function StepMarker({ stepNumber, isCorrect }: StepMarkerProps): ReactElement {
  const colors = useThemeColors();
  const tone = isCorrect ? 'success' : 'danger';
  return (
    <View
      className={cx(
        'min-h-7 min-w-7 items-center justify-center rounded-lg',
        isCorrect === undefined ? 'bg-track' : fillClasses[tone],
      )}
    >
      {isCorrect === undefined ? (
        <Text variant="caption" weight="black" tabular>
          {stepNumber}
        </Text>
      ) : (
        <Icon icon={isCorrect ? Check : X} size={18} color={colors[tone].onFill} />
      )}
    </View>
  );
}
