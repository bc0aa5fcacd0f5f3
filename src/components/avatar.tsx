import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { fillClasses } from '@/theme/tone-classes';

import { Text } from './text';

const avatarTones: Tone[] = ['primary', 'teal', 'violet', 'magenta', 'success'];

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** The same name always gets the same tone. */
function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 48, tone = selectTone(name) }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={cx('items-center justify-center rounded-full', fillClasses[tone])}
      style={{ width: size, height: size }}
    >
      <Text
        weight="black"
        onFill={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
