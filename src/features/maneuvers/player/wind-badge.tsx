import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { Wind } from '@/aviation';
import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { PanelText } from '@/components/panel-text';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { sampleFrames } from '../drawing/draw-frame';

interface WindBadgeProps {
  wind: Wind;
  groundSpeedsKt: number[];
  progress: SharedValue<number>;
}

export function WindBadge({ wind, groundSpeedsKt, progress }: WindBadgeProps): ReactElement {
  const groundSpeedText = useDerivedValue(
    () => `GS ${Math.round(sampleFrames(groundSpeedsKt, progress.get()))} kt`,
  );
  return (
    <View
      className="absolute right-1.5 top-1.5 flex-row items-center gap-1 rounded-full py-0.5 pl-1.5"
      style={{ backgroundColor: paint.panel }}
    >
      {/* A wind from the north, at 0 degrees, blows down the screen. */}
      <View style={{ transform: [{ rotate: `${wind.windDirectionDeg}deg` }] }}>
        <Icon icon={ArrowDown} size={18} color={paint.highlight} />
      </View>
      <PanelText color={paint.highlight}>Wind {wind.windSpeedKt} kt</PanelText>
      <LiveText
        label="Groundspeed"
        text={groundSpeedText}
        style={{ width: 72, fontSize: 12, textAlign: 'center' }}
      />
    </View>
  );
}
