import * as Haptics from "expo-haptics";

// A device without a motor rejects, which is no reason to disturb the action it accompanies.
const ignore = () => {};

export const haptics = {
  press: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
