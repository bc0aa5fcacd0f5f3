import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PanelText } from '@/components/panel-text';
import type { ProcedureStep } from '@/content/aircraft-schema';
import { illustrationColors as colors } from '@/theme/illustration-colors';

import { formatStep } from '../rules/checklist-content';
import { CockpitButton } from './cockpit-button';

interface CalloutPickerProps {
  choices: readonly ProcedureStep[];
  highlightedCallouts: readonly string[];
  onSelect: (callout: string) => void;
}

export function CalloutPicker({
  choices,
  highlightedCallouts,
  onSelect,
}: CalloutPickerProps): ReactElement {
  return (
    <View
      className="absolute inset-0 flex-row flex-wrap rounded-card p-1"
      style={{ backgroundColor: colors.panelEdge }}
    >
      {choices.map((step) => {
        const callout = formatStep(step);
        return (
          <View key={callout} className="h-1/2 w-1/2 p-1">
            <CockpitButton
              label={callout}
              isHighlighted={highlightedCallouts.includes(callout)}
              style={{ height: '100%', paddingHorizontal: 6, backgroundColor: colors.metal }}
              onPress={() => onSelect(callout)}
            >
              <PanelText numberOfLines={2} className="text-center">
                {step.action}
              </PanelText>
              <PanelText
                color={colors.white}
                weight="black"
                numberOfLines={3}
                className="text-center"
              >
                {step.response}
              </PanelText>
            </CockpitButton>
          </View>
        );
      })}
    </View>
  );
}
