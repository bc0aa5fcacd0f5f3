import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';

import { MAX_QUESTION_LENGTH } from '../chat-history';
import type { Suggestion } from '../suggestions';

interface ComposerProps {
  /** Offered while the field is empty. */
  suggestions: Suggestion[];
  disabled: boolean;
  onAsk: (question: string) => void;
}

export function Composer({ suggestions, disabled, onAsk }: ComposerProps): ReactElement {
  const [draft, setDraft] = useState('');
  const canSend = !disabled && draft.trim() !== '';

  function sendDraft(): void {
    if (!canSend) return;
    onAsk(draft);
    setDraft('');
  }

  return (
    <>
      {draft === '' && suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -16 }}
          contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
        >
          {suggestions.map(({ icon, question }) => (
            <Chip
              key={question}
              icon={icon}
              label={question}
              disabled={disabled}
              onPress={() => onAsk(question)}
            />
          ))}
        </ScrollView>
      )}
      <View className="flex-row items-center gap-2">
        <TextField
          hideLabel
          label="Your question"
          placeholder="Ask, or paste a METAR"
          className="flex-1"
          value={draft}
          onChangeText={setDraft}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={sendDraft}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="filled"
          tone="primary"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
