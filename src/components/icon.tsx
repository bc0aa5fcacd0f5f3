import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

import { ColorIcon, type ColorIconName } from './color-icon';

/** A colour icon's name or a Lucide component. */
export type IconSource = ColorIconName | LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  /** Stroke colour of a Lucide icon; muted when omitted. */
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export function Icon({ icon, size = 22, tone, color }: IconProps): ReactElement {
  const colors = useThemeColors();
  if (typeof icon === 'string') return <ColorIcon name={icon} size={size} />;

  const LineIcon = icon;
  return (
    <LineIcon
      size={size}
      strokeWidth={2.5}
      color={color ?? (tone ? colors[tone].text : colors.muted)}
    />
  );
}
