import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useServices } from '@/services/services-context';
import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

import type { IconSource } from './icon';
import { ListRow } from './list-row';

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

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const { haptics } = useServices();
  return (
    <ListRow
      title={label}
      subtitle={description}
      {...rowProps}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          hitSlop={12}
          thumbColor={colors.primary.onFill}
          trackColor={{ false: colors.neutral.fill, true: colors.primary.fill }}
          onValueChange={(isOn) => {
            haptics.play('selection');
            onChange(isOn);
          }}
        />
      }
    />
  );
}
