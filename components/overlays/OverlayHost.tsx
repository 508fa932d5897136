import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants';
import { CommandScope, useCommandLayers } from '@/hooks/commandLayers';
import { Inert } from './Inert';
import { OverlayFrame } from './OverlayFrame';
import { useOverlays } from './stack';
import { useToast } from './toast';
import { ToastView } from './ToastView';
import { useShownTooltip } from './tooltip';
import { TooltipView } from './TooltipView';

/** Clears a tool bar or an action button. */
const TOAST_LIFT = 112;

/** Draws overlays in the app's own tree: a native modal would take the hardware keys. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const stack = useOverlays();
  const toast = useToast();
  const tooltip = useShownTooltip();
  const topScope = useCommandLayers((state) => state.topScope);
  const insets = useSafeAreaInsets();
  const top = stack.at(-1);
  // At the bottom it would cover a sheet's buttons.
  const toastPlace = top ? { top: insets.top + space.md } : { bottom: insets.bottom + TOAST_LIFT };

  useEffect(() => {
    if (!top || Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      top.dismiss();
      return true;
    });
    return () => back.remove();
  }, [top]);

  return (
    <View style={styles.host}>
      <Inert inert={top !== undefined} style={styles.page}>
        {children}
      </Inert>
      {stack.map((overlay) => (
        <OverlayFrame key={overlay.scope} overlay={overlay} onTop={overlay === top} />
      ))}
      <View style={[styles.toasts, toastPlace]}>
        <View role="status" style={styles.toast}>
          <CommandScope value={topScope}>{toast && <ToastView toast={toast} />}</CommandScope>
        </View>
      </View>
      {tooltip && <TooltipView key={tooltip.text} {...tooltip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
  toasts: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: { flexShrink: 1, maxWidth: 520, pointerEvents: 'box-none' },
});
