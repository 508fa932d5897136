import './nativeMocks';
import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { KeyStroke } from '@/domain/keys';
import { dispatchKey } from '@/hooks';
import { OverlayHost } from '../overlays/OverlayHost';

const Root = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <OverlayHost>{children}</OverlayHost>
  </GestureHandlerRootView>
);

export const renderInHost = (page: ReactNode) => render(<>{page}</>, { wrapper: Root });

const NO_MODIFIERS = { command: false, shift: false, alt: false, repeat: false, typing: false };

/** Sends one phase of a key, and tells whether the app used it. */
export async function sendKey(key: string, rest: Partial<KeyStroke> = {}): Promise<boolean> {
  let used = false;
  await act(async () => {
    used = dispatchKey({ ...NO_MODIFIERS, phase: 'down', key, ...rest });
  });
  return used;
}
