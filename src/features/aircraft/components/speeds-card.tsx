import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDerivedValue, withSpring } from 'react-native-reanimated';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { Handbook } from '@/content/aircraft-schema';
import { slideSpring } from '@/theme/motion';

import { formatFigure } from '../format-figure';
import { AirspeedGauge } from './airspeed-gauge';

export function SpeedsCard({ handbook }: { handbook: Handbook }): ReactElement {
  const { speeds } = handbook.knowledge;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedValue = speeds[selectedIndex]?.value ?? 0;
  const needleValue = useDerivedValue(() => withSpring(selectedValue, slideSpring));

  return (
    <Card padding="compact" className="gap-2">
      <View className="items-center gap-1">
        <AirspeedGauge handbook={handbook} value={needleValue} size={210} />
        <Text variant="caption" tone="muted" className="text-center">
          Tap a speed to see it on the gauge
        </Text>
      </View>
      <View role="radiogroup" aria-label="Speeds" className="flex-row flex-wrap">
        {speeds.map((speed, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={speed.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${speed.label}, ${formatFigure(speed)}`}
              className={`w-1/2 rounded-xl px-2.5 py-1.5 active:opacity-60 ${isSelected ? 'bg-primary-tint' : ''}`}
              onPress={() => setSelectedIndex(index)}
            >
              <Text variant="strong" tone={isSelected ? 'primary' : 'default'} tabular>
                {formatFigure(speed)}
              </Text>
              <Text variant="small" tone="muted">
                {speed.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
