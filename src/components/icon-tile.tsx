import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { tintClasses } from '@/theme/tone-classes';

import { Icon, type IconSource } from './icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 48 }: IconTileProps): ReactElement {
  return (
    <View
      className={cx('items-center justify-center', tintClasses[tone])}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon
        icon={icon}
        tone={tone}
        size={Math.round(size * (typeof icon === 'string' ? 0.64 : 0.5))}
      />
    </View>
  );
}
