import { noop } from 'es-toolkit/function/noop';
import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
