import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { useSession } from '@/api/session';
import { Card } from '@/components/card';
import { FadeInSection } from '@/components/fade-in-section';
import { useAppForm } from '@/components/form/use-app-form';
import { Logo } from '@/components/logo';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useIsKeyboardVisible } from '@/utils/use-is-keyboard-visible';

import { useSignIn } from '../use-sign-in';
import { GoogleButton } from './google-button';
import { RequestError } from './request-error';

const SHORT_SCREEN_HEIGHT = 740;

const emailFormSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address, like you@example.com.')),
});

interface EmailStepProps {
  initialEmail: string;
  footer?: ReactElement;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, footer, onCodeSent }: EmailStepProps): ReactElement {
  const { hasExpired } = useSession();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const { requestCode, signInWithGoogle } = useSignIn();
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const form = useAppForm({
    defaultValues: { email: initialEmail },
    validators: { onChange: emailFormSchema },
    // `RequestError` shows the failure.
    onSubmit: ({ value }) => codeRequest.mutateAsync(value.email.trim()).catch(() => undefined),
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <Screen header="none" contentClassName="justify-center">
      <FadeInSection index={0} className="items-center gap-3 pt-4">
        <Logo />
        {!isKeyboardVisible && (
          <View className="items-center gap-1 pb-2">
            <Mascot pose="wave" size={isShortScreen ? 100 : 190} halo />
            <Text role="heading" variant="title" className="pt-2 text-center">
              From first lesson to checkride
            </Text>
            <Text tone="muted" className="text-center">
              A few minutes a day, built on FAA material.
            </Text>
          </View>
        )}
      </FadeInSection>
      {hasExpired && (
        <Notice
          tone="primary"
          title="Please sign in again"
          message="Your work is safe on this phone and syncs once you are back in."
        />
      )}
      <FadeInSection index={1}>
        <Card className="gap-3">
          {signInWithGoogle && <GoogleButton onSignIn={signInWithGoogle} />}
          <form.AppField name="email">
            {(field) => (
              <field.TextField
                label="Email"
                placeholder="you@example.com"
                hint="We email you a 6-digit code. No password needed."
                keyboardType="email-address"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={254}
                returnKeyType="send"
                onSubmitEditing={submitForm}
              />
            )}
          </form.AppField>
          <RequestError error={codeRequest.error} onRetry={submitForm} />
          <form.AppForm>
            <form.SubmitButton label="Email me a code" />
          </form.AppForm>
        </Card>
      </FadeInSection>
      {footer}
      <Text variant="small" tone="muted" className="text-center">
        For training only. Never for navigation.
      </Text>
    </Screen>
  );
}
