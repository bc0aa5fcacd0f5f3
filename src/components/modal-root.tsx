import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ThemeProvider } from '@/theme/theme-provider';

import { ParentModalContext, useModalQueue } from './modal-queue';
import { ToastView } from './toast';

const FADE_DURATION_MS = 120;

interface ModalRootProps {
  fade?: boolean;
  /** Called by the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * An edge-to-edge Modal. It waits until any other modal has closed, so render a modal that must
 * cover another among that one's children. It unmounts while another screen covers its own.
 */
export function ModalRoot(props: ModalRootProps): ReactElement | null {
  return useIsScreenFocused() ? <QueuedModal {...props} /> : null;
}

/** Unlike `useIsFocused`, this also works outside of a screen, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromBlur = navigation?.addListener('blur', onChange);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function QueuedModal({ fade = false, onClose, children }: ModalRootProps): ReactElement | null {
  const id = useId();
  if (!useModalQueue(id)) return null;
  return (
    <>
      <KeyboardDismissal />
      {/* iOS cannot present the next modal during a native exit animation. */}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="none"
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={onClose}
      >
        {/* The content is a new native root, which needs its own gesture and theme roots. */}
        <GestureHandlerRootView style={{ flex: 1 }}>
          <ThemeProvider>
            <ParentModalContext value={id}>
              {fade ? <FadeIn>{children}</FadeIn> : children}
              <ToastView />
            </ParentModalContext>
          </ThemeProvider>
        </GestureHandlerRootView>
      </Modal>
    </>
  );
}

/**
 * KeyboardAvoidingView ignores a keyboard that was open before it mounted. As the Modal's previous
 * sibling, this runs before a field in the Modal takes the focus.
 */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ flex: 1 }, fadeStyle]}>{children}</Animated.View>;
}
