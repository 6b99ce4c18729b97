import * as Haptics from 'expo-haptics';

import type { HapticPattern, HapticsService } from '../types';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const haptics: HapticsService = {
  // It rejects on a phone without a vibrator.
  play: (pattern) => void PLAYERS[pattern]().catch(() => {}),
};
