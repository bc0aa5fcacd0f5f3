import { useIsFocused } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useServices } from '@/services/services-context';

interface RadioCallCardProps {
  facility: string;
  text: string;
  spokenText: string;
}

/** Speaks the call when it appears, and again on request. */
export function RadioCallCard({ facility, text, spokenText }: RadioCallCardProps): ReactElement {
  const { speech } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    void speech.speak(spokenText);
    return () => speech.stop();
  }, [isFocused, speech, spokenText]);

  function repeatCall(): void {
    speech.stop();
    void speech.speak(spokenText);
  }

  return (
    <Card padding="compact" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label" tone="violet">
          {facility}
        </Text>
        <Text variant="strong">{text}</Text>
      </View>
      <IconButton
        icon={Volume2}
        label="Say again"
        variant="tinted"
        tone="violet"
        onPress={repeatCall}
      />
    </Card>
  );
}
