import { cx } from 'class-variance-authority';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';
import { fillClasses } from '@/theme/tone-classes';

import type { Item } from '../rules/own-checklist';

interface HeadingRowProps {
  heading: string;
  tone: Tone;
  isEditing: boolean;
  onEdit: () => void;
  onAddItem: () => void;
  onPractice: () => void;
}

/** The top of a section's card. The card is drawn row by row, because the list is virtualized. */
export function HeadingRow({
  heading,
  tone,
  isEditing,
  onEdit,
  onAddItem,
  onPractice,
}: HeadingRowProps): ReactElement {
  const color = useThemeColors()[tone].onFill;
  return (
    <View
      className={cx('mt-3 flex-row items-center rounded-t-card pl-3.5 pr-1', fillClasses[tone])}
    >
      <Text role="heading" weight="black" onFill={tone} className="flex-1 py-2">
        {heading}
      </Text>
      {isEditing ? (
        <>
          <IconButton
            icon={Pencil}
            label={`Rename or move ${heading}`}
            color={color}
            onPress={onEdit}
          />
          <IconButton
            icon={Plus}
            label={`Add an item to ${heading}`}
            color={color}
            onPress={onAddItem}
          />
        </>
      ) : (
        <Pressable
          role="button"
          aria-label={`Practice ${heading}`}
          className="min-h-11 flex-row items-center gap-1 px-2.5 active:opacity-60"
          onPress={onPractice}
        >
          <Icon icon={Play} size={16} color={color} />
          <Text variant="label" weight="black" onFill={tone}>
            Practice
          </Text>
        </Pressable>
      )}
    </View>
  );
}

interface ItemRowProps {
  item: Item;
  tone: Tone;
  endsSection: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ItemRow({
  item,
  tone,
  endsSection,
  trailing,
  onPress,
}: ItemRowProps): ReactElement {
  const { condition, action, response, detail, isUncertain, pageNumber } = item;
  const warning = isUncertain ? `Check against page ${pageNumber ?? 1}` : undefined;
  return (
    <View
      className={cx(
        'flex-row items-center border-x-2 border-border',
        isUncertain ? 'bg-warning-tint' : 'bg-card',
        endsSection ? 'rounded-b-card border-b-4 border-b-edge' : 'border-b',
      )}
    >
      <Pressable
        role="button"
        aria-label={[condition, action, response, detail, warning].filter(Boolean).join(', ')}
        className="min-h-11 flex-1 justify-center px-3 py-2 active:opacity-60"
        onPress={onPress}
      >
        {condition ? (
          <Text variant="caption" weight="black" tone="violet">{`${condition}:`}</Text>
        ) : null}
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {action}
          </Text>
          <Text weight="black" tone={tone} className="ml-auto shrink text-right">
            {response}
          </Text>
        </View>
        {detail ? (
          <Text variant="caption" tone="muted" className="text-right">
            {detail}
          </Text>
        ) : null}
        {warning && (
          <Text variant="label" tone="warning">
            {warning}
          </Text>
        )}
      </Pressable>
      {trailing}
    </View>
  );
}
