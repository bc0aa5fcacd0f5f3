import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/theme/colors';

import { Button } from './button';
import { Mascot, type MascotPose } from './mascot';
import { ModalRoot } from './modal-root';
import { Text } from './text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  pose?: MascotPose;
  confirmLabel: string;
  cancelLabel?: string;
  /** Tone of the confirm button; `danger` for a destructive action. */
  tone?: Tone;
  loading?: boolean;
  onConfirm: () => void;
  /** Also called by a backdrop press and Android back. */
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  pose,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone,
  loading,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <ModalRoot fade onClose={onCancel}>
      <Pressable accessible={false} className="absolute inset-0 bg-scrim" onPress={onCancel} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: 'center',
          paddingHorizontal: 24,
          marginTop: insets.top,
          marginBottom: insets.bottom,
        }}
      >
        <View
          onAccessibilityEscape={onCancel}
          className="my-4 w-full max-w-96 shrink self-center rounded-banner border-2 border-b-4 border-border border-b-edge bg-card"
        >
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-2 p-5">
              {pose && (
                <View className="items-center">
                  <Mascot pose={pose} size={104} />
                </View>
              )}
              <Text role="heading" variant="heading" className="text-center">
                {title}
              </Text>
              {message ? (
                <Text tone="muted" className="text-center">
                  {message}
                </Text>
              ) : null}
              {children}
              <Button
                label={confirmLabel}
                tone={tone}
                loading={loading}
                className="mt-3"
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="outline" tone="neutral" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalRoot>
  );
}
