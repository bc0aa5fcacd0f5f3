import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { LiveText } from '@/components/live-text';
import { IconButton } from '@/components/icon-button';
import { PanelText } from '@/components/panel-text';
import { illustrationColors as colors } from '@/theme/illustration-colors';

import type { Flight } from './use-flight';

const MAX_SHORT_TITLE_LENGTH = 24;

interface CockpitHeaderProps {
  title: string;
  flight: Flight;
  onClose: () => void;
}

export function CockpitHeader({
  title,
  flight: { state },
  onClose,
}: CockpitHeaderProps): ReactElement {
  const clockText = useDerivedValue(() => {
    const seconds = Math.floor(state.get().elapsedSec);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  });
  return (
    <View className="min-h-12 flex-row items-center gap-1">
      <IconButton
        icon={X}
        label="Leave the cockpit"
        color={colors.white}
        className="-ml-1.5"
        onPress={onClose}
      />
      <PanelText
        role="heading"
        aria-live="assertive"
        size={title.length > MAX_SHORT_TITLE_LENGTH ? 16 : 18}
        color={colors.white}
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </PanelText>
      <LiveText
        label="Elapsed time"
        text={clockText}
        style={{ width: 52, fontSize: 16, textAlign: 'right' }}
      />
    </View>
  );
}
