import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Mascot } from './mascot';
import type { MascotPose } from './mascot-poses';
import { Text } from './text';

interface BotBubbleProps {
  pose?: MascotPose;
  children: ReactNode;
}

export function BotBubble({ pose = 'reading', children }: BotBubbleProps): ReactElement {
  return (
    <View className="flex-row items-start gap-2">
      <View className="h-11 w-11 items-center overflow-hidden rounded-full bg-primary-tint">
        <Mascot pose={pose} size={56} />
      </View>
      <Card padding="compact" className="shrink gap-2">
        {children}
      </Card>
    </View>
  );
}

export function UserBubble({ text }: { text: string }): ReactElement {
  return (
    <View className="ml-12 self-end rounded-card border-b-4 border-primary-edge bg-primary px-4 py-2.5">
      <Text weight="bold" onFill="primary">
        {text}
      </Text>
    </View>
  );
}
