import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { fillClasses } from '@/theme/tone-classes';
import { NARROW_MAX_FONT_SCALE } from '@/theme/typography';

import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconSource;
  tone?: Tone;
}

/** Takes an equal share of the width of a row. */
export function StatTile({ label, value, icon, tone = 'primary' }: StatTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className={cx('flex-1 rounded-card p-[3px]', fillClasses[tone])}
    >
      <Text
        variant="label"
        onFill={tone}
        maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
        className="py-0.5 text-center"
      >
        {label}
      </Text>
      <View className="grow flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-[15px] bg-card px-1 py-4">
        {icon && <Icon icon={icon} tone={tone} />}
        <Text
          variant="heading"
          weight="black"
          tabular
          maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
          className="text-center"
        >
          {value}
        </Text>
      </View>
    </View>
  );
}
