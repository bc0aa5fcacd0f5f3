import { StatusBar } from 'expo-status-bar';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { PanelText } from '@/components/panel-text';
import { Pill } from '@/components/pill';
import type { Handbook, Procedure } from '@/content/aircraft-schema';
import { useServices } from '@/services/services-context';
import { illustrationColors as colors } from '@/theme/illustration-colors';

import { CALLOUT_CONTROL_ID, findActiveBand, type RunPlan } from '../rules/run-plan';
import { CockpitButton } from './cockpit-button';
import { CockpitHeader } from './cockpit-header';
import { FlightControlPad } from './flight-control-pad';
import { GaugeCluster } from './gauge-cluster';
import { StepBanner } from './step-banner';
import { SwitchPanel } from './switch-panel';
import { useAttitude } from './use-attitude';
import { useRun, type RunMode, type RunRecord } from './use-run';
import { Windshield } from './windshield';

const MAX_PANEL_WIDTH = 480;
const SIDE_BUTTON_STYLE = { width: 72, height: 60, gap: 4, backgroundColor: colors.panelInset };

interface CockpitProps {
  handbook: Handbook;
  procedure: Procedure;
  plan: RunPlan;
  mode: RunMode;
  onFinish: (record: RunRecord) => void;
  onClose: () => void;
}

export function Cockpit({
  handbook,
  procedure,
  plan,
  mode,
  onFinish,
  onClose,
}: CockpitProps): ReactElement {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { state, flight, hasStarted, deviationCount, setControl, end } = useRun(
    handbook,
    plan,
    mode,
    onFinish,
  );
  const attitude = useAttitude(flight, plan);
  const [openControlId, setOpenControlId] = useState<string | null>(null);

  const isGuided = mode === 'guided';
  const guidedStep = isGuided && hasStarted ? state.steps[state.stepIndex] : undefined;
  const highlightedInput = guidedStep?.remainingInputs[0];
  const usableHeight = height - insets.top - insets.bottom;
  const standbyTitle = mode === 'drill' ? 'All is normal…' : 'Get ready…';

  const toggleControl = (controlId: string): void => {
    haptics.play('selection');
    setOpenControlId(controlId === openControlId ? null : controlId);
  };

  return (
    <View
      className="flex-1"
      style={{ backgroundColor: colors.panel, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="flex-1" style={{ paddingTop: insets.top }}>
        <Windshield
          plan={plan}
          attitude={attitude}
          hasSmoke={hasStarted && procedure.kind === 'fire'}
        />
        <View className="w-full gap-1 self-center px-3" style={{ maxWidth: MAX_PANEL_WIDTH }}>
          <CockpitHeader
            title={hasStarted ? plan.title : standbyTitle}
            flight={flight}
            onClose={onClose}
          />
          {hasStarted && (
            <StepBanner
              plan={plan}
              state={state}
              isGuided={isGuided}
              deviationCount={deviationCount}
            />
          )}
          {procedure.run?.setup && state.stepIndex === 0 && (hasStarted || mode !== 'drill') ? (
            <Pill label={procedure.run.setup} tone="warning" filled className="self-start" />
          ) : null}
        </View>
      </View>
      <View className="w-full gap-2 self-center px-2" style={{ maxWidth: MAX_PANEL_WIDTH }}>
        <GaugeCluster
          handbook={handbook}
          flight={flight}
          attitude={attitude}
          band={findActiveBand(plan, state.stepIndex)?.target}
          size={Math.round(Math.min(Math.min(width, MAX_PANEL_WIDTH) * 0.39, usableHeight * 0.205))}
        />
        <SwitchPanel
          plan={plan}
          state={state}
          highlightedInput={highlightedInput}
          openControlId={openControlId}
          disabled={!hasStarted}
          onToggleControl={toggleControl}
          onSetControl={(controlId, position) => {
            setOpenControlId(null);
            setControl(controlId, position);
          }}
        />
        <View
          className="flex-row items-end gap-2 pb-5"
          style={{ height: Math.max(112, usableHeight * 0.5 - 205) }}
        >
          <CockpitButton
            label="End run"
            disabled={!hasStarted}
            style={SIDE_BUTTON_STYLE}
            onPress={end}
          >
            <Icon icon={Flag} size={20} color={colors.panelLabel} />
            <PanelText>END</PanelText>
          </CockpitButton>
          <FlightControlPad
            type={handbook.flightControl}
            flight={flight}
            isHighlighted={guidedStep !== undefined && !highlightedInput}
          />
          <CockpitButton
            label="Call out"
            isHighlighted={highlightedInput?.control === CALLOUT_CONTROL_ID}
            disabled={!hasStarted}
            style={SIDE_BUTTON_STYLE}
            onPress={() => toggleControl(CALLOUT_CONTROL_ID)}
          >
            <Icon icon={Megaphone} size={20} color={colors.panelLabel} />
            <PanelText>{openControlId === CALLOUT_CONTROL_ID ? 'CANCEL' : 'CALL OUT'}</PanelText>
          </CockpitButton>
        </View>
      </View>
    </View>
  );
}
