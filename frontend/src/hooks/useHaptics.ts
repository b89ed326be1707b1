import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { useStores } from '@/store/StoresContext';

const EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function useHaptics() {
  const { preferences } = useStores();
  return function playHaptic(effect: keyof typeof EFFECTS): void {
    if (preferences.value.isHapticsEnabled) void EFFECTS[effect]();
  };
}
