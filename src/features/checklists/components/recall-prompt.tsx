import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { OptionCard } from '@/components/option-card';
import { TextField } from '@/components/text-field';

interface SelectPromptProps {
  options: readonly string[];
  onAnswer: (text: string) => void;
}

export function SelectPrompt({ options, onAnswer }: SelectPromptProps): ReactElement {
  return (
    <View className="gap-2">
      {options.map((option, index) => (
        <OptionCard
          key={option}
          letter={'ABCD'.charAt(index)}
          title={option}
          onPress={() => onAnswer(option)}
        />
      ))}
    </View>
  );
}

export function TypePrompt({ onAnswer }: Pick<SelectPromptProps, 'onAnswer'>): ReactElement {
  const [text, setText] = useState('');
  const submit = (answer: string): void => {
    setText('');
    onAnswer(answer);
  };
  const trimmedText = text.trim();
  return (
    <View className="gap-2">
      <TextField
        label="Item and action"
        hideLabel
        placeholder="Type the item and its action"
        hint="Typos and short forms (mags, ICO) are fine."
        value={text}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => trimmedText && submit(trimmedText)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Show me" variant="outline" className="grow" onPress={() => submit('')} />
        <Button
          label="Check"
          className="grow"
          disabled={!trimmedText}
          onPress={() => submit(trimmedText)}
        />
      </View>
    </View>
  );
}
