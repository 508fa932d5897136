import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import type { ViewHandle } from '@/hooks/anchor';
import { useCommands } from '@/hooks/useCommands';
import { useFocusTrap } from '@/hooks/useFocusTrap';
import { Direction } from '../Direction';
import { INNER_RING, NO_RING } from '../focusRing';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { ScrollPane } from '../ScrollPane';
import type { Overlay } from './stack';

interface Props {
  overlay: Overlay;
  onTop: boolean;
  /** A menu beside its control needs no heading. */
  headless: boolean;
}

/** An overlay's heading and content, whichever shape its frame has. */
export function OverlayCard({ overlay, onTop, headless }: Props) {
  const { kind, title, testID, readOnly, dismiss, content: Content } = overlay;
  const { t } = useTranslation();
  const card = useRef<ViewHandle>(null);
  useFocusTrap(card, onTop);
  useCommands({ cancel: { run: dismiss } });

  return (
    <View
      ref={card}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      testID={testID}
      onAccessibilityEscape={dismiss}
      style={[styles.card, NO_RING]}
    >
      <Direction style={styles.card}>
        {kind !== 'dialog' && !headless && (
          <View style={styles.head}>
            <Label
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Label>
            <IconButton icon="x" tone="quiet" label={t('common.close')} onPress={dismiss} />
          </View>
        )}
        <ScrollPane
          tabIndex={readOnly ? 0 : undefined}
          style={[styles.pane, INNER_RING]}
          contentContainerStyle={styles[kind]}
        >
          {kind === 'dialog' && (
            <Label role="heading" aria-level={2} variant="heading" centred>
              {title}
            </Label>
          )}
          <Content />
        </ScrollPane>
      </Direction>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: 12,
    paddingStart: space.lg,
    paddingEnd: 12,
  },
  title: { flex: 1 },
  pane: { flexGrow: 0 },
  sheet: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  menu: { padding: space.sm },
  dialog: { gap: space.md, padding: space.lg },
});
