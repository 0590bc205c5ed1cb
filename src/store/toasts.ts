import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastMessage {
  tone: 'success' | 'info' | 'error';
  message: string;
  action?: {label: string; onPress(): void};
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Shows a toast above every screen and sheet, replacing the current one. */
export function showToast(toast: ToastMessage): void {
  const isLong = toast.tone === 'error' || toast.action !== undefined;
  Toast.show({
    type: 'message',
    props: toast,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
