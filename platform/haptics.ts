import * as ExpoHaptics from "expo-haptics";

import type { HapticFeedback, Haptics } from "@/services";

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  roll: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  selection: () => ExpoHaptics.selectionAsync(),
  refusal: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void EFFECTS[feedback](),
};
