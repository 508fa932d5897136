import { useEffect, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants';
import type { Box, Size } from '@/domain/geometry';
import { measureAnchor, type Anchor } from '@/hooks/anchor';
import { placeBeside } from './placement';

/** Places a card beside its anchor, inside a left-to-right layer that starts at the window's corner. */
export function usePlacement(anchor: Anchor | undefined) {
  const insets = useSafeAreaInsets();
  const [layer, setLayer] = useState<Size>();
  const [card, setCard] = useState<Size>();
  const [target, setTarget] = useState<Box | null>();

  useEffect(() => {
    if (anchor && layer) void measureAnchor(anchor).then(setTarget);
  }, [anchor, layer]);

  function position(): ViewStyle | undefined {
    if (!anchor || target === null) return undefined;
    if (!target || !layer || !card) return { opacity: 0 };
    const x = insets.left + space.sm;
    const y = insets.top + space.sm;
    const area = {
      x,
      y,
      w: layer.width - x - insets.right - space.sm,
      h: layer.height - y - insets.bottom - space.sm,
    };
    return { position: 'absolute', maxHeight: area.h, ...placeBeside(target, card, area) };
  }

  return {
    position: position(),
    onLayerLayout: (event: LayoutChangeEvent) => setLayer(event.nativeEvent.layout),
    onCardLayout: (event: LayoutChangeEvent) => setCard(event.nativeEvent.layout),
  };
}
