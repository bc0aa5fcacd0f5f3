import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';
import type { Tone } from '@/theme/colors';

interface CodeCardProps {
  /** Lower case, such as "friend code". */
  name: string;
  code: string;
  description: string;
  tone: Tone;
}

function showFailure(): void {
  showToast({ message: 'That did not work. Try again.', tone: 'danger' });
}

export function CodeCard({ name, code, description, tone }: CodeCardProps): ReactElement {
  const { exporter } = useServices();
  const characters = [...code];

  function copyCode(): void {
    setStringAsync(code).then(() => showToast({ message: 'Code copied' }), showFailure);
  }

  function shareCode(): void {
    exporter.shareMessage(`My Runup ${name} is ${code}`).catch(showFailure);
  }

  return (
    <Card tone={tone} className="gap-3">
      <Text variant="label" tone={tone} className="text-center">
        Your {name}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Your ${name}: ${characters.join(' ')}`}
        className="flex-row justify-center gap-1"
      >
        {characters.map((character, index) => (
          <View key={index} className="max-w-12 flex-1 items-center rounded-lg bg-card py-2">
            <Text variant="heading" weight="black" tone={tone}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" className="text-center">
        {description}
      </Text>
      <View className="flex-row gap-2">
        <Button
          label="Copy"
          icon={Copy}
          size="small"
          variant="outline"
          tone={tone}
          className="flex-1"
          onPress={copyCode}
        />
        <Button
          label="Share"
          icon={Share}
          size="small"
          tone={tone}
          className="flex-1"
          onPress={shareCode}
        />
      </View>
    </Card>
  );
}
