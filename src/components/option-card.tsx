import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services-context';
import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';
import { borderClasses, fillClasses } from '@/theme/tone-classes';

import { PressableCard } from './card';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

type OptionResult = 'correct' | 'incorrect';

const resultTones = { correct: 'success', incorrect: 'danger' } satisfies Record<
  OptionResult,
  Tone
>;

interface OptionCardProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Shows a lettered badge before the title instead of a tick after it. */
  letter?: string;
  selected?: boolean;
  /** Marks a graded answer. */
  result?: OptionResult;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress?: () => void;
}

export function OptionCard({
  title,
  subtitle,
  icon,
  leading,
  letter,
  selected = false,
  result,
  role = 'radio',
  disabled,
  onPress,
}: OptionCardProps): ReactElement {
  const { haptics } = useServices();
  const selectionTone = selected ? 'primary' : undefined;
  const tone = result ? resultTones[result] : selectionTone;
  const badge = (
    <OptionBadge
      tone={tone}
      letter={result ? undefined : letter}
      isRound={!letter && role === 'radio'}
    />
  );

  return (
    <PressableCard
      role={role}
      label={[letter, title, subtitle, result].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      tone={tone}
      padding="compact"
      contentClassName="min-h-14 flex-row items-center gap-3"
      onPress={() => {
        haptics.play('selection');
        onPress?.();
      }}
    >
      {letter ? badge : (leading ?? (icon && <Icon icon={icon} size={36} tone={tone} />))}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {letter ? null : badge}
    </PressableCard>
  );
}

interface OptionBadgeProps {
  tone?: Tone;
  letter?: string;
  isRound: boolean;
}

function OptionBadge({ tone, letter, isRound }: OptionBadgeProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={cx(
        'min-h-[30px] min-w-[30px] items-center justify-center border-2',
        isRound ? 'rounded-full' : 'rounded-[10px]',
        tone ? [fillClasses[tone], borderClasses[tone]] : 'border-border',
      )}
    >
      {letter ? (
        <Text variant="caption" weight="extrabold" tone="muted" onFill={tone}>
          {letter}
        </Text>
      ) : (
        tone && <Icon icon={tone === 'danger' ? X : Check} size={18} color={colors[tone].onFill} />
      )}
    </View>
  );
}
