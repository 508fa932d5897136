import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import type { Anchor } from '@/hooks/anchor';

const DELAY_MS = 500;

export interface Tooltip {
  anchor: Anchor;
  text: string;
  shortcut?: string;
}

export const useShownTooltip = create<Tooltip | null>(() => null);

/** Shows the text beside the anchor once it has been given for a while. Returns what hides it. */
export function useTooltip(
  anchor: Anchor,
  text: string | undefined,
  shortcut?: string,
): () => void {
  const hide = useRef(() => {});

  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(
      () => useShownTooltip.setState({ anchor, text, shortcut }, true),
      DELAY_MS,
    );
    hide.current = () => {
      clearTimeout(timer);
      if (useShownTooltip.getState()?.anchor === anchor) useShownTooltip.setState(null, true);
    };
    return hide.current;
  }, [anchor, text, shortcut]);

  return () => hide.current();
}
