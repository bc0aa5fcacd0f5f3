import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { TOPICS } from '@/features/questions';
import { useThemeColors } from '@/theme/theme-provider';

import type { NodeRow } from '../path-rows';

/** Includes the halo of the current node. */
export const NODE_DISC_SIZE = 88;
const SINK_DISTANCE = 4;

const DISC_CLASSES = {
  done: { face: 'bg-warning', edge: 'bg-warning-edge' },
  current: { face: 'bg-primary', edge: 'bg-primary-edge' },
  upcoming: { face: 'border-2 border-border bg-card', edge: 'bg-edge' },
};

function getStatus({ node, isCurrent }: NodeRow): keyof typeof DISC_CLASSES {
  if (node.isDone) return 'done';
  return isCurrent ? 'current' : 'upcoming';
}

function getIcon({ node, unit, isCurrent }: NodeRow): LucideIcon {
  if (node.kind === 'unitCheckride') return Trophy;
  if (node.isDone) return Check;
  return isCurrent ? Play : TOPICS[unit.topic].lineIcon;
}

interface NodeDiscProps {
  row: NodeRow;
  pressProgress: SharedValue<number>;
}

export function NodeDisc({ row, pressProgress }: NodeDiscProps): ReactElement {
  const colors = useThemeColors();
  const status = getStatus(row);
  const { face, edge } = DISC_CLASSES[status];
  const iconColors = {
    done: colors.warning.onFill,
    current: colors.primary.onFill,
    upcoming: colors.muted,
  };
  const sinkStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pressProgress.get() * SINK_DISTANCE }],
  }));

  return (
    <View
      className={cx('items-center justify-center rounded-full', row.isCurrent && 'bg-page')}
      style={{ width: NODE_DISC_SIZE, height: NODE_DISC_SIZE }}
    >
      {row.isCurrent && (
        <View className="absolute inset-0 rounded-full border-[5px] border-primary opacity-30" />
      )}
      <View className="pb-1.5">
        <View className={cx('absolute bottom-0 h-16 w-16 rounded-full', edge)} />
        <Animated.View style={sinkStyle}>
          <View className={cx('h-16 w-16 items-center justify-center rounded-full', face)}>
            <Icon icon={getIcon(row)} size={30} color={iconColors[status]} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}
