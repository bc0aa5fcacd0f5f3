import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { hasStatus } from '@/api/errors';
import { Button } from '@/components/button';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { formatClockDuration } from '@/utils/format';
import { useClock } from '@/utils/use-clock';
import { useHardwareBack } from '@/utils/use-hardware-back';
import { useIsKeyboardVisible } from '@/utils/use-is-keyboard-visible';

import { useSignIn } from '../use-sign-in';
import { CODE_LENGTH, CodeInput } from './code-input';
import { RequestError } from './request-error';

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { requestCode, verifyCode } = useSignIn();
  const [code, setCode] = useState('');
  const isKeyboardVisible = useIsKeyboardVisible();
  // Timers stop while the user is in the mail app, so the countdown reads the clock.
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const resendDelaySec = useClock((nowMs) =>
    Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / 1000),
  );
  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(email, enteredCode),
    onError(error) {
      if (hasStatus(error, 400)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      verification.reset();
      setSentAtMs(Date.now());
    },
  });
  useHardwareBack(onBack);

  function changeCode(newCode: string): void {
    if (verification.isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          loading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <View className="items-center gap-1 pb-2">
        {!isKeyboardVisible && <Mascot pose="reading" size={110} halo />}
        <Text role="heading" variant="title" className="text-center">
          Check your email
        </Text>
        <Text tone="muted" className="self-stretch text-center">
          Enter the code that we sent to <Text variant="strong">{email}</Text>. It works for 10
          minutes.
        </Text>
      </View>
      <CodeInput
        code={code}
        hasError={hasStatus(verification.error, 400) && code === ''}
        onChange={changeCode}
      />
      <RequestError error={verification.error} onRetry={() => verification.mutate(code)} />
      <RequestError error={resend.error} onRetry={() => resend.mutate()} />
      {resendDelaySec > 0 ? (
        <Text variant="caption" tone="muted" tabular className="py-3 text-center">
          You can ask for a new code in {formatClockDuration(resendDelaySec)}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="ghost"
          size="small"
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </Screen>
  );
}
