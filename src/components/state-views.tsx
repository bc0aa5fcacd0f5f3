import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';

import { useThemeColors } from '@/theme/theme-provider';

import { Button } from './button';
import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Mascot, type MascotPose } from './mascot';
import { Pill } from './pill';
import { Text } from './text';

interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyViewProps {
  title: string;
  message?: string;
  pose?: MascotPose;
  action?: Action;
  secondaryAction?: Action;
}

export function LoadingView({ label = 'Loading' }: { label?: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator size="large" aria-label={label} color={colors.primary.fill} />
      <Text variant="caption" weight="bold" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function EmptyView({
  title,
  message,
  pose = 'reading',
  action,
  secondaryAction,
}: EmptyViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Mascot pose={pose} size={140} halo />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-48" />}
      {secondaryAction && <Button {...secondaryAction} variant="ghost" />}
    </View>
  );
}

interface RetryViewProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorView({
  title = 'Something went wrong',
  message,
  onRetry,
}: RetryViewProps): ReactElement {
  return (
    <EmptyView
      pose="sad"
      title={title}
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

export function OfflineView({
  title = 'Needs connection',
  message = 'Connect to the internet, then try again.',
  onRetry,
}: RetryViewProps): ReactElement {
  return (
    <EmptyView
      pose="offline"
      title={title}
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

interface LockedViewProps {
  title: string;
  message: string;
  icon?: IconSource;
  /** A non-interactive sample of the feature, shown instead of the icon. */
  preview?: ReactNode;
  onUnlock: () => void;
}

export function LockedView({
  title,
  message,
  icon = 'locked',
  preview,
  onUnlock,
}: LockedViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 py-6">
      {preview ? (
        <View aria-hidden pointerEvents="none" className="w-full">
          {preview}
        </View>
      ) : (
        <IconTile icon={icon} tone="warning" size={96} />
      )}
      <Pill label="Pro" icon="crown" tone="warning" size="large" className="mt-2" />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      <Button label="Unlock with Pro" tone="warning" className="mt-3 min-w-48" onPress={onUnlock} />
    </View>
  );
}

interface PermissionDeniedViewProps {
  title: string;
  message: string;
  /** The manual way to do the same without the permission. */
  alternative?: Action;
}

export function PermissionDeniedView({
  title,
  message,
  alternative,
}: PermissionDeniedViewProps): ReactElement {
  const settingsAction = { label: 'Open Settings', onPress: () => void Linking.openSettings() };
  return (
    <EmptyView
      pose="thinking"
      title={title}
      message={message}
      action={alternative ?? settingsAction}
      secondaryAction={alternative && settingsAction}
    />
  );
}
