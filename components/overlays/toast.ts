import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export const useToast = create<Toast | null>(() => null);

/** Replaces the toast that is showing. */
export function showToast(toast: Toast): void {
  useToast.setState({ ...toast }, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export const hideToast = (): void => useToast.setState(null, true);
