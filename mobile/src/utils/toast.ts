import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage, hasErrorReason } from './errors';

export type ToastType = 'success' | 'warning' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = {
  success: 3000,
  warning: 6000,
  error: 6000,
};

export function showToast(
  type: ToastType,
  title: string,
  message?: string,
): void {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`);
}

/** `title` names the action that failed: "Could not delete the event". */
export function showErrorToast(title: string, error: unknown): void {
  // These two reasons have their own UI: the upsell dialog and the Sign in screen.
  if (!hasErrorReason(error, 'entitlement', 'unauthenticated')) {
    showToast('error', title, getErrorMessage(error));
  }
}
