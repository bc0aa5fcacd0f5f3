import { cx } from 'class-variance-authority';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { tintClasses } from '@/theme/tone-classes';

import { Icon, type IconSource } from './icon';
import { Text } from './text';

const toneIcons: Partial<Record<Tone, IconSource>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  className,
}: NoticeProps): ReactElement {
  return (
    <View
      className={cx(
        'flex-row items-center gap-2.5 rounded-button px-3 py-2',
        tintClasses[tone],
        className,
      )}
    >
      <Icon icon={icon ?? toneIcons[tone] ?? Info} size={18} tone={tone} />
      <View className="flex-1">
        {title ? (
          <Text variant="caption" weight="black" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          variant="caption"
          weight="bold"
          tone={tone}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="-my-2 min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text variant="label" weight="black" tone={tone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
