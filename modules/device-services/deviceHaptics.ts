import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android `selectionAsync` runs the vibrator for 50 ms. `Clock_Tick` exists on every API level. */
export function playDeviceHapticTick(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync();
}
