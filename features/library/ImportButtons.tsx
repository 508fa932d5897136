import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components';
import { palette, radii, shadows, space } from '@/constants';
import { useShortcutText } from '@/hooks';

const PICK_SIZE = 64;

/** What a list leaves free at its end, so that its last row can scroll clear of the buttons. */
export const IMPORT_BUTTONS_CLEARANCE = PICK_SIZE + 2 * space.lg;

export interface ImportActions {
  onPick(): void;
  onTake(): void;
}

export function ImportButtons({ onPick, onTake }: ImportActions) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.corner, { bottom: bottom + space.lg }]}>
      <IconButton
        icon="camera"
        tone="sage"
        label={t('library.takePhoto')}
        onPress={onTake}
        style={styles.take}
      />
      <IconButton
        onFill
        icon="plus"
        size={28}
        tone="onFill"
        label={t('commands.importPhoto')}
        shortcut={useShortcutText('importPhoto')}
        onPress={onPick}
        style={styles.pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    end: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
  take: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
  pick: {
    width: PICK_SIZE,
    height: PICK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.sage,
    boxShadow: shadows.action,
  },
});
