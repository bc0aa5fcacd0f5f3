import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { GradientBanner } from '@/components/gradient-banner';
import { Text } from '@/components/text';

/** A longer name would break inside its words at the title's size. */
const MAX_TITLE_NAME_LENGTH = 20;

interface PilotBannerProps extends Pick<
  ComponentProps<typeof GradientBanner>,
  'tone' | 'overline' | 'subtitle' | 'children'
> {
  displayName: string;
}

export function PilotBanner({
  displayName,
  tone = 'primary',
  overline,
  subtitle,
  children,
}: PilotBannerProps): ReactElement {
  return (
    <GradientBanner
      tone={tone}
      overline={overline}
      illustration={
        <View className="m-3 rounded-full bg-card p-1">
          <Avatar name={displayName} size={76} />
        </View>
      }
    >
      <Text
        variant={displayName.length > MAX_TITLE_NAME_LENGTH ? 'strong' : 'title'}
        weight="black"
        onFill={tone}
      >
        {displayName}
      </Text>
      {subtitle ? (
        <Text variant="caption" weight="bold" onFill={tone}>
          {subtitle}
        </Text>
      ) : null}
      {children}
    </GradientBanner>
  );
}
