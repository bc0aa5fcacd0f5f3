import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeferredContent } from '@/components/deferred-content';
import { PanelText } from '@/components/panel-text';
import { illustrationColors as colors } from '@/theme/illustration-colors';

import type { RunState } from '../rules/run-grading';
import {
  CALLOUT_CONTROL_ID,
  listCalloutChoices,
  type RequiredInput,
  type RunPlan,
} from '../rules/run-plan';
import { CalloutPicker } from './callout-picker';
import { CockpitButton } from './cockpit-button';
import { ControlFace, FACE_SIZE } from './control-face';
import { PositionPicker } from './position-picker';

interface SwitchPanelProps {
  plan: RunPlan;
  state: RunState;
  highlightedInput?: RequiredInput;
  openControlId: string | null;
  disabled: boolean;
  onToggleControl: (controlId: string) => void;
  onSetControl: (controlId: string, position: string) => void;
}

export function SwitchPanel({
  plan,
  state,
  highlightedInput,
  openControlId,
  disabled,
  onToggleControl,
  onSetControl,
}: SwitchPanelProps): ReactElement {
  const columnCount = Math.ceil(plan.controls.length / 2);
  const rows = [plan.controls.slice(0, columnCount), plan.controls.slice(columnCount)];
  const openControl = plan.controls.find(({ id }) => id === openControlId);
  const highlightedPositions =
    highlightedInput?.control === openControlId ? highlightedInput.positions : [];

  return (
    <View className="rounded-card p-1" style={{ backgroundColor: colors.panelInset }}>
      {rows.map((controls, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {controls.map((control) => {
            const position = state.positions[control.id] ?? control.initialPosition;
            const isHighlighted = highlightedInput?.control === control.id;
            const isCovered =
              openControlId === CALLOUT_CONTROL_ID ||
              (openControl && !controls.includes(openControl));
            return (
              <View key={control.id} aria-hidden={isCovered} className="flex-1">
                <CockpitButton
                  label={`${control.name}, ${position}`}
                  isHighlighted={isHighlighted}
                  disabled={disabled || isCovered}
                  style={{
                    paddingVertical: 2,
                    backgroundColor: control === openControl ? colors.panelEdge : undefined,
                  }}
                  onPress={() => onToggleControl(control.id)}
                >
                  <View style={{ width: FACE_SIZE, height: FACE_SIZE }}>
                    <DeferredContent>
                      <ControlFace control={control} position={position} />
                    </DeferredContent>
                  </View>
                  <PanelText
                    adjustsFontSizeToFit
                    color={isHighlighted ? colors.highlight : colors.white}
                  >
                    {control.label}
                  </PanelText>
                  <PanelText adjustsFontSizeToFit color={colors.concrete} weight="bold">
                    {position}
                  </PanelText>
                </CockpitButton>
              </View>
            );
          })}
        </View>
      ))}
      {openControl && (
        <PositionPicker
          control={openControl}
          highlightedPositions={highlightedPositions}
          placement={rows[0]?.includes(openControl) ? 'bottom' : 'top'}
          onSelect={(position) => onSetControl(openControl.id, position)}
        />
      )}
      {openControlId === CALLOUT_CONTROL_ID && (
        <CalloutPicker
          choices={listCalloutChoices(plan, state.stepIndex)}
          highlightedCallouts={highlightedPositions}
          onSelect={(callout) => onSetControl(CALLOUT_CONTROL_ID, callout)}
        />
      )}
    </View>
  );
}
