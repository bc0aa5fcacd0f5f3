import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';

import type { Direction } from '../rules/edits';

interface MoveButtonsProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: Direction) => void;
}

export function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps): ReactElement {
  return (
    <View className="flex-row">
      <IconButton
        icon={ArrowUp}
        label={`Move ${name} up`}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${name} down`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
