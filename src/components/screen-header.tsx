import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  header: 'large' | 'back' | 'close';
  title?: string;
  /** Replaces the title. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
  /** Handles the back or close button; defaults to navigating back. */
  onBack?: () => void;
}

export function ScreenHeader({
  header,
  title,
  headerCenter,
  headerRight,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useContext(NavigationContext);
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-1">
      {header !== 'large' && (
        <IconButton
          icon={header === 'close' ? X : ArrowLeft}
          label={header === 'close' ? 'Close' : 'Back'}
          className="-ml-2.5 -mr-1"
          onPress={() => (onBack ? onBack() : navigation?.goBack())}
        />
      )}
      <View className="flex-1">
        {headerCenter ??
          (title ? (
            <Text
              role="heading"
              variant={header === 'large' ? 'display' : 'heading'}
              numberOfLines={2}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      {headerRight}
    </View>
  );
}
