import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isWide(): boolean {
  const { width, height } = Dimensions.get('window');
  return (width >= 720 && height >= 500) || (width > height && width >= 560);
}

/** Whether the live window has room for two columns. */
export const useWideLayout = (): boolean => useSyncExternalStore(subscribe, isWide);
