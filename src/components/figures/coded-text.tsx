import type { ReactElement } from 'react';
import { Platform, ScrollView, Text, View } from 'react-native';

import { useThemeColors } from '@/theme/theme-provider';
import { MAX_FONT_SCALE } from '@/theme/typography';

import type { FigureProps } from './figure-props';

const MONOSPACE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export function CodedText({ lines }: FigureProps<'coded-text'>): ReactElement {
  const colors = useThemeColors();
  // Runs of spaces align a table's columns, so a table scrolls sideways instead of wrapping.
  const isTable = lines.some((line) => /\S {2,}\S/.test(line));
  const content = (
    <View className="gap-1 p-1">
      {lines.map((line, lineIndex) => (
        <Text
          key={lineIndex}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{
            fontFamily: MONOSPACE_FONT,
            fontSize: 14,
            lineHeight: 20,
            color: colors.foreground,
          }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
  return isTable ? (
    <ScrollView horizontal persistentScrollbar>
      {content}
    </ScrollView>
  ) : (
    content
  );
}
