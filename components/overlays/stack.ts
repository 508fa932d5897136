import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { Anchor } from '@/hooks/anchor';
import { SCREEN_SCOPE, useCommandLayers } from '@/hooks/commandLayers';

export interface OverlayLook {
  kind: 'sheet' | 'menu' | 'dialog';
  title: string;
  /** In a wide window it opens beside this control. */
  anchor?: Anchor;
  /** Its width in a wide window. */
  width?: number;
  /** It holds no control, so its text takes the focus and the keyboard can scroll it. */
  readOnly?: boolean;
  testID?: string;
}

export interface Overlay extends OverlayLook {
  id?: string;
  scope: number;
  content: () => ReactNode;
  dismiss(): void;
  settled: Promise<unknown>;
}

interface Request<Answer> extends OverlayLook {
  id?: string;
  /** The answer when it is closed without one. */
  dismissed: Answer;
  render(answer: (value: Answer) => void): ReactNode;
}

export const useOverlays = create<Overlay[]>(() => []);

export const useOverlayOpen = (): boolean => useOverlays((stack) => stack.length > 0);

let lastScope = SCREEN_SCOPE;

function setStack(stack: Overlay[]) {
  useOverlays.setState(stack, true);
  useCommandLayers.setState({ topScope: stack.at(-1)?.scope ?? SCREEN_SCOPE });
}

/** Puts an overlay on top. If one with the same id is open, that one answers instead. */
export function present<Answer>({ dismissed, render, ...look }: Request<Answer>): Promise<Answer> {
  const open = useOverlays.getState().find(({ id }) => id !== undefined && id === look.id);
  if (open) return open.settled as Promise<Answer>;

  const scope = ++lastScope;
  let resolve: (value: Answer) => void;
  const settled = new Promise<Answer>((settle) => (resolve = settle));

  function answer(value: Answer) {
    setStack(useOverlays.getState().filter((overlay) => overlay.scope !== scope));
    resolve(value);
  }

  Keyboard.dismiss();
  setStack([
    ...useOverlays.getState(),
    { ...look, scope, settled, content: () => render(answer), dismiss: () => answer(dismissed) },
  ]);
  return settled;
}
