import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import type { Tone } from '@/theme/colors';

import { Card } from './card';
import { FadeInSection } from './fade-in-section';
import { usePresentedModalId } from './modal-queue';
import { Text } from './text';

const TIMEOUT_MS = 3500;
const UNDO_TIMEOUT_MS = 7000;
/** Clears the tab bar or a pinned footer button. */
const BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  tone?: Tone;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast, if there is one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Mount once, after the navigator. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.onUndo ? UNDO_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastView />;
}

/** Each modal has one too, because it covers the app's. Only the topmost one draws the toast. */
export function ToastView(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isCovered = usePresentedModalId() !== undefined;
  const insets = useSafeAreaInsets();

  if (!toast || isCovered) return null;
  const { message, tone = 'neutral', onUndo } = toast;
  return (
    <View
      pointerEvents={onUndo ? 'box-none' : 'none'}
      className="absolute left-4 right-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <FadeInSection key={message}>
        <Card
          tone={tone}
          filled
          padding="none"
          className="w-full max-w-content flex-row items-center self-center"
        >
          <Text
            role="alert"
            variant="caption"
            weight="extrabold"
            onFill={tone}
            className="flex-1 px-4 py-3"
          >
            {message}
          </Text>
          {onUndo && (
            <Pressable
              role="button"
              className="min-h-11 justify-center px-4 active:opacity-60"
              onPress={() => {
                hideToast();
                onUndo();
              }}
            >
              <Text
                variant="caption"
                weight="black"
                onFill={tone}
                className="uppercase tracking-label underline"
              >
                Undo
              </Text>
            </Pressable>
          )}
        </Card>
      </FadeInSection>
    </View>
  );
}
