import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  play(effect) {
    // A device without a haptic engine rejects, and the action itself has still succeeded.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
