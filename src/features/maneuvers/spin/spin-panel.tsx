import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { PanelText } from '@/components/panel-text';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { LiveReadout } from '../player/live-readout';
import { type SpinTimeline, useSpinValue } from './use-spin-value';
import { WingSection } from './wing-section';

const KNOB_TRAVEL = 22;
const KNOB_STYLE = { width: 14, height: 14, borderRadius: 7, backgroundColor: paint.yellow };
const NEUTRAL_DEFLECTION = 0.15;

interface ControlPositionProps {
  label: string;
  /** From -1 to 1. */
  deflection: DerivedValue<number>;
  positionNames: [negative: string, neutral: string, positive: string];
}

function ControlPosition({ label, deflection, positionNames }: ControlPositionProps): ReactElement {
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: deflection.get() * KNOB_TRAVEL }],
  }));
  const text = useDerivedValue(() => {
    if (Math.abs(deflection.get()) < NEUTRAL_DEFLECTION) return positionNames[1];
    return positionNames[deflection.get() < 0 ? 0 : 2];
  });
  return (
    <View className="flex-1 items-center gap-0.5">
      <PanelText weight="bold">{label}</PanelText>
      <View
        className="w-16 items-center rounded-full py-0.5"
        style={{ backgroundColor: paint.panelEdge }}
      >
        <Animated.View style={[KNOB_STYLE, knobStyle]} />
      </View>
      <LiveReadout label={label} text={text} />
    </View>
  );
}

/** Each wing's angle of attack, and the position of each control. */
export function SpinPanel({
  criticalAngleOfAttackDeg,
  ...timeline
}: SpinTimeline & { criticalAngleOfAttackDeg: number }): ReactElement {
  const leftAngleDeg = useSpinValue(timeline, 'leftAngleOfAttackDeg');
  const rightAngleDeg = useSpinValue(timeline, 'rightAngleOfAttackDeg');
  const throttle = useSpinValue(timeline, 'throttle');
  const aileron = useSpinValue(timeline, 'aileron');
  const rudder = useSpinValue(timeline, 'rudder');
  const elevator = useSpinValue(timeline, 'elevator');
  return (
    <View className="gap-2 p-2" style={{ backgroundColor: paint.panel }}>
      <View className="flex-row gap-2">
        <WingSection
          label="Left wing"
          angleOfAttackDeg={leftAngleDeg}
          criticalAngleOfAttackDeg={criticalAngleOfAttackDeg}
        />
        <WingSection
          label="Right wing"
          angleOfAttackDeg={rightAngleDeg}
          criticalAngleOfAttackDeg={criticalAngleOfAttackDeg}
        />
      </View>
      <View className="flex-row">
        <ControlPosition
          label="Power"
          deflection={throttle}
          positionNames={['Idle', 'Part', 'Full']}
        />
        <ControlPosition
          label="Ailerons"
          deflection={aileron}
          positionNames={['Left', 'Neutral', 'Right']}
        />
        <ControlPosition
          label="Rudder"
          deflection={rudder}
          positionNames={['Left', 'Neutral', 'Right']}
        />
        <ControlPosition
          label="Elevator"
          deflection={elevator}
          positionNames={['Forward', 'Neutral', 'Back']}
        />
      </View>
    </View>
  );
}
