import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, shadows, space } from '@/constants';
import { CommandScope } from '@/hooks/commandLayers';
import { useWideLayout } from '@/hooks/useWideLayout';
import { Direction } from '../Direction';
import { Appear } from './Appear';
import { Inert } from './Inert';
import { OverlayCard } from './OverlayCard';
import type { Overlay } from './stack';
import { usePlacement } from './usePlacement';

const WIDTHS = { sheet: 420, menu: 280, dialog: 380 };

/** Bottom sheet, popover and centred card are one tree, so a resize keeps the content's state. */
export function OverlayFrame({ overlay, onTop }: { overlay: Overlay; onTop: boolean }) {
  const { kind, scope, dismiss, width = WIDTHS[kind] } = overlay;
  const insets = useSafeAreaInsets();
  const docked = !useWideLayout() && kind !== 'dialog';
  const anchor = docked ? undefined : overlay.anchor;
  const { position, onLayerLayout, onCardLayout } = usePlacement(anchor);
  const margins = {
    paddingTop: insets.top + space.md,
    paddingBottom: docked ? 0 : insets.bottom + space.md,
  };

  return (
    <Inert inert={!onTop} style={StyleSheet.absoluteFill}>
      <Appear by="fade" style={[StyleSheet.absoluteFill, !anchor && styles.scrim]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="scrim"
          onPress={dismiss}
          style={styles.outside}
        />
      </Appear>
      <Direction value="ltr" style={styles.layer}>
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View
            onLayout={onLayerLayout}
            style={[styles.layer, margins, docked ? styles.atBottom : styles.inMiddle]}
          >
            <View
              onLayout={onCardLayout}
              style={[styles.holder, !docked && { width, maxWidth: '90%' }, position]}
            >
              <Appear
                by={docked ? 'rise' : 'fade'}
                style={[
                  styles.paper,
                  docked ? [styles.docked, { paddingBottom: insets.bottom }] : styles.floating,
                ]}
              >
                <CommandScope value={scope}>
                  <OverlayCard
                    overlay={overlay}
                    onTop={onTop}
                    headless={kind === 'menu' && Boolean(anchor)}
                  />
                </CommandScope>
              </Appear>
            </View>
          </View>
        </KeyboardAvoidingView>
      </Direction>
    </Inert>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  outside: { flex: 1, cursor: 'auto' },
  layer: { flex: 1, pointerEvents: 'box-none' },
  atBottom: { justifyContent: 'flex-end' },
  inMiddle: { alignItems: 'center', justifyContent: 'center' },
  holder: { flexShrink: 1 },
  paper: { flexShrink: 1, backgroundColor: palette.surface },
  docked: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  floating: { borderRadius: radii.sheet, boxShadow: shadows.dialog },
});
