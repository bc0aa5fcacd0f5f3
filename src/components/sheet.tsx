import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { slideSpring } from '@/theme/motion';

import { IconButton } from './icon-button';
import { ModalRoot } from './modal-root';
import { Text } from './text';
import { useSheetTransition } from './use-sheet-transition';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const PANEL_SPRING = { ...slideSpring, overshootClamping: true };

interface SheetProps {
  visible: boolean;
  /** Called on a drag down, a backdrop press, the close button and Android back. */
  onClose: () => void;
  /** Called after the exit animation. Navigate or open a system dialog from here. */
  onDismissed?: () => void;
  title?: string;
  /** Replaces the title and the close button. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False makes the sheet full height with no ScrollView, for a virtualised list. */
  scroll?: boolean;
  /** False leaves the screen behind the sheet undimmed. */
  dimmed?: boolean;
  children: ReactNode;
}

export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactElement | null {
  const { isMounted, progress } = useSheetTransition(panelProps.visible, onDismissed);
  if (!isMounted) return null;
  return (
    <ModalRoot onClose={panelProps.onClose}>
      <SheetPanel progress={progress} {...panelProps} />
    </ModalRoot>
  );
}

type SheetPanelProps = Omit<SheetProps, 'onDismissed'> & {
  progress: SharedValue<number>;
};

function SheetPanel({
  visible,
  progress,
  onClose,
  title,
  header,
  footer,
  scroll = true,
  dimmed = true,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const dragY = useSharedValue(0);
  // Sliding by its own height shows a short panel from the first frame.
  const panelHeight = useSharedValue(windowHeight);

  useEffect(() => {
    if (visible) progress.set(withSpring(1, PANEL_SPRING));
  }, [visible, progress]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)
        scheduleOnRN(onClose);
      // The offset always resets, because `onClose` may keep the sheet open to ask for confirmation.
      dragY.set(withSpring(0, PANEL_SPRING));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: dimmed ? progress.get() : 0 }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragY.get() }],
  }));

  return (
    // An edge-to-edge Android dialog is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          className="flex-1 bg-scrim"
          onPress={onClose}
        />
      </Animated.View>
      <Animated.View
        style={[{ flexShrink: 1, flexGrow: scroll ? 0 : 1 }, slideStyle]}
        onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
      >
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-content shrink grow self-center rounded-t-banner border-2 border-b-0 border-border bg-card"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
              <View className="mb-1 h-1 w-10 self-center rounded-full bg-muted opacity-40" />
              {header ??
                (title ? <SheetTitle title={title} onClose={onClose} /> : <View className="h-2" />)}
            </View>
          </GestureDetector>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <View className="gap-3 px-4 pb-1">{children}</View>
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-4">{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function SheetTitle({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label="Close" className="-mr-2.5" onPress={onClose} />
    </View>
  );
}
