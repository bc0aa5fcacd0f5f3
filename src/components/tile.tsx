import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { NARROW_MAX_FONT_SCALE } from '@/theme/typography';

import { PressableCard } from './card';
import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface TileProps {
  title: string;
  caption?: string;
  icon?: IconSource;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  /** Shown in the top right corner. */
  badge?: ReactNode;
  tone?: Tone;
  onPress: () => void;
  children?: ReactNode;
}

export function Tile({
  title,
  caption,
  icon,
  illustration,
  badge,
  tone = 'primary',
  onPress,
  children,
}: TileProps): ReactElement {
  return (
    <PressableCard
      label={caption ? `${title}, ${caption}` : title}
      padding="compact"
      className="grow"
      contentClassName="gap-2"
      onPress={onPress}
    >
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View>
        <Text variant="strong" maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
          {title}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            weight="bold"
            tone={tone}
            maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
      {badge ? <View className="absolute right-3 top-3">{badge}</View> : null}
    </PressableCard>
  );
}
