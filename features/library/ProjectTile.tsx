import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, IconButton, Label, Touchable } from '@/components';
import { focusRing } from '@/components/focusRing';
import { palette, radii, shadows, space } from '@/constants';
import { StoredImage } from '@/context/StoredImage';
import { useSizeName } from '@/context/useSizeName';
import type { ProjectSummary } from '@/domain/project';
import { HoverDetector, type Anchor, type ViewHandle } from '@/hooks';
import { formatDate } from '@/i18n';
import { StateBadge } from './StateBadge';
import type { ProjectActions } from './useProjectActions';

const RISE = 3;
const RISE_MS = 120;

interface Props {
  summary: ProjectSummary;
  actions: ProjectActions;
  /** The keys act on it. */
  current: boolean;
  /** Tab reaches one tile of the grid; the arrows reach the others. */
  tabStop: boolean;
  onFocus(): void;
  onBlur(): void;
}

export function ProjectTile({ summary, actions, current, tabStop, onFocus, onBlur }: Props) {
  const { id, thumbnailPath, presetId, aspect, updatedAt, state } = summary;
  const { t } = useTranslation();
  const name = useSizeName(presetId, aspect);
  const card = useRef<ViewHandle>(null);
  const [hovered, setHovered] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const [buttonFocused, setButtonFocused] = useState(false);
  const [everDrawn, setEverDrawn] = useState(false);
  if (thumbnailPath && !everDrawn) setEverDrawn(true);

  const raised = hovered || menuOpen;
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(raised ? -RISE : 0, { duration: RISE_MS }) }],
  }));

  useEffect(() => {
    if (current) card.current?.focus();
  }, [current]);

  async function showMenu(anchor: Anchor) {
    setMenuOpen(true);
    await actions.showMenu(id, anchor);
    setMenuOpen(false);
  }

  return (
    <HoverDetector onChange={setHovered}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, rise]}>
          <Touchable
            ref={card}
            testID="project-tile"
            tabIndex={tabStop ? 0 : -1}
            accessibilityActions={[{ name: 'longpress', label: t('library.projectMenu') }]}
            onAccessibilityAction={() => showMenu(card)}
            onPress={() => actions.open(id)}
            onMenu={showMenu}
            onFocus={onFocus}
            onBlur={onBlur}
            style={[styles.card, raised && styles.raised, current && focusRing]}
          >
            <View style={styles.picture}>
              {!everDrawn && <Icon name="image" size={32} colour={palette.sagePale} />}
              <StoredImage path={thumbnailPath} style={StyleSheet.absoluteFill} />
            </View>
            <View style={styles.caption}>
              <Label variant="small" weight="semibold" numberOfLines={2}>
                {name}
              </Label>
              <Label variant="caption" tone="quiet">
                {formatDate(updatedAt)}
              </Label>
            </View>
            <View style={styles.badge}>
              <StateBadge state={state} />
            </View>
          </Touchable>
          <IconButton
            icon="more-horizontal"
            label={t('library.projectMenu')}
            tabIndex={current ? 0 : -1}
            onPress={showMenu}
            onFocus={() => setButtonFocused(true)}
            onBlur={() => setButtonFocused(false)}
            style={[styles.menu, !(raised || current || buttonFocused) && styles.hidden]}
          />
        </Animated.View>
      </View>
    </HoverDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  raised: { boxShadow: shadows.raised },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: palette.chip,
  },
  caption: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  badge: { position: 'absolute', top: space.sm, start: space.sm, end: space.sm },
  menu: {
    position: 'absolute',
    top: space.xs,
    end: space.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
  // Still in the tree, so that Tab can move from the tile onto it.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
