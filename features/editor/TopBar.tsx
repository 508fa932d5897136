import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CommandButton, IconButton } from '@/components';
import { palette, radii, space } from '@/constants';
import { useWideLayout, type Anchor } from '@/hooks';

interface Props {
  exportButton: Anchor;
  onBack(): void;
}

export function TopBar({ exportButton, onBack }: Props) {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top + space.sm }]}>
      <View style={styles.side}>
        <IconButton
          icon="arrow-left"
          size={24}
          mirrored
          label={t('common.back')}
          onPress={onBack}
        />
        {wide && <CommandButton command="previousProject" />}
        {wide && <CommandButton command="nextProject" />}
      </View>
      <View style={styles.capsule}>
        <CommandButton command="undo" />
        <CommandButton command="redo" />
      </View>
      <View style={[styles.side, styles.end]}>
        {wide && <CommandButton command="shortcuts" />}
        <CommandButton ref={exportButton} command="export" variant="filled" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  end: { justifyContent: 'flex-end', gap: space.sm },
  capsule: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.control,
  },
});
