import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeProvider } from '@/theme/theme-provider';

interface ModalRootProps {
  fade?: boolean;
  /** Called by the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge Modal. Its content is a new native root, which needs its own gesture and theme roots. */
export function ModalRoot({ fade = false, onClose, children }: ModalRootProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fade && !isMotionReduced ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeProvider>{children}</ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
