import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

/** Looks like a search field and opens the search screen, limited to `doc` if given. */
export function SearchButton({ label, doc }: { label: string; doc?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-12 shrink grow flex-row items-center gap-2 rounded-button border-2 border-border bg-card px-3 active:bg-neutral-tint"
      onPress={() => navigation.navigate('LibrarySearch', { doc })}
    >
      <Icon icon={Search} size={20} />
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
