import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/text';

import {
  getEnglishCaption,
  type Language,
  type LocalizedText,
  localizeText,
} from '../playable-question';

interface TranslatedTextProps extends Omit<TextProps, 'children'> {
  text: LocalizedText;
  language: Language;
}

/** Shows `text` in `language`, with the English under a translation. */
export function TranslatedText({
  text,
  language,
  ...textProps
}: TranslatedTextProps): ReactElement {
  const englishCaption = getEnglishCaption(text, language);
  return (
    <View className="gap-0.5">
      <Text accessibilityLanguage={englishCaption ? language : 'en'} {...textProps}>
        {localizeText(text, language)}
      </Text>
      {englishCaption !== undefined && (
        <Text variant="caption" tone="muted" accessibilityLanguage="en">
          {englishCaption}
        </Text>
      )}
    </View>
  );
}
