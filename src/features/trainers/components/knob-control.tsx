import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PanelText } from '@/components/panel-text';
import { useServices } from '@/services/services-context';
import { useThemeColors } from '@/theme/theme-provider';

interface KnobControlProps {
  label: string;
  value: string;
  fineStep: number;
  coarseStep: number;
  onChange: (change: number) => void;
}

/** A cockpit knob as four buttons, with its value between them. */
export function KnobControl({
  label,
  value,
  fineStep,
  coarseStep,
  onChange,
}: KnobControlProps): ReactElement {
  const colors = useThemeColors();
  const { haptics } = useServices();

  function renderButton(change: number): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={`${change > 0 ? 'Increase' : 'Decrease'} ${label} by ${Math.abs(change)}`}
        className="min-h-11 min-w-14 items-center justify-center rounded-button border-2 border-b-4 border-border border-b-edge bg-card px-1 active:opacity-60"
        onPress={() => {
          haptics.play('selection');
          onChange(change);
        }}
      >
        <PanelText size={14} weight="black" color={colors.primary.text}>
          {`${change > 0 ? '+' : '−'}${Math.abs(change)}`}
        </PanelText>
      </Pressable>
    );
  }

  return (
    <View className="flex-row items-center gap-1.5">
      {renderButton(-coarseStep)}
      {renderButton(-fineStep)}
      <View accessible aria-label={`${label}, ${value}`} className="flex-1 items-center">
        <PanelText color={colors.muted} className="uppercase tracking-label">
          {label}
        </PanelText>
        <PanelText size={18} color={colors.foreground}>
          {value}
        </PanelText>
      </View>
      {renderButton(fineStep)}
      {renderButton(coarseStep)}
    </View>
  );
}
