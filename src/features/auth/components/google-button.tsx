import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';

import { RequestError } from './request-error';

export function GoogleButton({ onSignIn }: { onSignIn(): Promise<void> }): ReactElement {
  const signIn = useMutation({ mutationFn: onSignIn });
  return (
    <>
      <Button
        label="Continue with Google"
        variant="outline"
        loading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <RequestError error={signIn.error} onRetry={() => signIn.mutate()} />
      <View className="flex-row items-center gap-3">
        <View className="h-0.5 flex-1 bg-border" />
        <Text variant="label" tone="muted">
          or
        </Text>
        <View className="h-0.5 flex-1 bg-border" />
      </View>
    </>
  );
}
