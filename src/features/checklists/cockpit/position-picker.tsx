import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PanelText } from '@/components/panel-text';
import type { CockpitControl } from '@/content/aircraft-schema';
import { illustrationColors as colors } from '@/theme/illustration-colors';

import { CockpitButton } from './cockpit-button';

interface PositionPickerProps {
  control: CockpitControl;
  highlightedPositions: readonly string[];
  /** The picker covers the row of the panel that its control is not in. */
  placement: 'top' | 'bottom';
  onSelect: (position: string) => void;
}

export function PositionPicker({
  control,
  highlightedPositions,
  placement,
  onSelect,
}: PositionPickerProps): ReactElement {
  return (
    <View
      className="absolute inset-x-0 h-1/2 justify-center gap-1 rounded-card border-2 px-1.5"
      style={{ [placement]: 0, backgroundColor: colors.panelEdge, borderColor: colors.metal }}
    >
      <PanelText className="text-center uppercase">{control.name}</PanelText>
      <View className="flex-row gap-1">
        {control.positions.map((position) => (
          <View key={position} className="flex-1">
            <CockpitButton
              label={position}
              isHighlighted={highlightedPositions.includes(position)}
              style={{ backgroundColor: colors.metal }}
              onPress={() => onSelect(position)}
            >
              <PanelText adjustsFontSizeToFit color={colors.white}>
                {position}
              </PanelText>
            </CockpitButton>
          </View>
        ))}
      </View>
    </View>
  );
}
