import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CommandButton, IconButton, Label } from '@/components';
import { palette, radii, shadows, space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useShortcutText, useWideLayout } from '@/hooks';
import { formatNumber } from '@/i18n';
import type { StageStore } from './stageStore';

/** A phone pinches, so it gets the fit button alone, and only while zoomed. */
export function ViewControls({ stage }: { stage: StageStore }) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const wide = useWideLayout();
  const percent = useStore(stage, ({ view }) => Math.round(view.zoom * 100));
  const compare = (comparing: boolean) => editor.store.setState({ comparing });
  return (
    <View style={styles.bar}>
      <IconButton
        icon="eye"
        label={t('commands.compare')}
        shortcut={useShortcutText('compare')}
        onPressIn={() => compare(true)}
        onPressOut={() => compare(false)}
      />
      {wide && (
        <>
          <CommandButton command="zoomOut" />
          <Label variant="small" centred testID="zoom-level" style={styles.level}>
            {`${formatNumber(percent)}%`}
          </Label>
          <CommandButton command="zoomIn" />
        </>
      )}
      {(wide || percent > 100) && <CommandButton command="zoomFit" />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
  level: { minWidth: space.xxl },
});
