import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/services/services-context';
import type { Tone } from '@/theme/colors';
import { pressTiming } from '@/theme/motion';
import { useThemeColors } from '@/theme/theme-provider';

import type { IconSource } from './icon';
import { ListRow } from './list-row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconSource;
  tone?: Tone;
  variant?: 'card' | 'plain';
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      className={disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-80'}
      onPress={() => {
        haptics.play('selection');
        onChange(!value);
      }}
    >
      <ListRow
        title={label}
        subtitle={description}
        trailing={<SwitchIndicator isOn={value} />}
        {...rowProps}
      />
    </Pressable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { neutral, primary } = useThemeColors();
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, pressTiming));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [neutral.fill, primary.fill]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));
  return (
    <Animated.View
      style={[
        {
          width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
          padding: TRACK_PADDING,
          borderRadius: THUMB_SIZE,
        },
        trackStyle,
      ]}
    >
      <Animated.View
        style={[
          {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: THUMB_SIZE / 2,
            backgroundColor: primary.onFill,
          },
          thumbStyle,
        ]}
      />
    </Animated.View>
  );
}
