import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { Card, PressableCard } from './card';
import { Icon, type IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const ROW_CLASSES = 'flex-row items-center gap-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** Tone of the icon tile. */
  tone?: Tone;
  cardTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** `plain` has no card of its own, for use inside a ListGroup. */
  variant?: 'card' | 'plain';
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  cardTone,
  leading,
  trailing,
  variant = 'card',
  onPress,
  children,
}: ListRowProps): ReactElement {
  const label = subtitle ? `${title}, ${subtitle}` : title;
  const content = (
    <>
      {leading ??
        (icon && <IconTile icon={icon} tone={tone} size={variant === 'card' ? 48 : 40} />)}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} />)}
    </>
  );

  if (variant === 'plain') {
    return onPress ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className={`${ROW_CLASSES} min-h-14 p-3 active:bg-neutral-tint`}
      >
        {content}
      </Pressable>
    ) : (
      <View className={`${ROW_CLASSES} min-h-14 p-3`}>{content}</View>
    );
  }
  return onPress ? (
    <PressableCard
      label={label}
      tone={cardTone}
      padding="compact"
      contentClassName={ROW_CLASSES}
      onPress={onPress}
    >
      {content}
    </PressableCard>
  ) : (
    <Card tone={cardTone} padding="compact" className={ROW_CLASSES}>
      {content}
    </Card>
  );
}
