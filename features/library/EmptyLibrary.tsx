import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import illustration from '@/assets/images/empty-library.png';
import { Button, Label } from '@/components';
import { radii, space } from '@/constants';
import { useShortcutText, useWideLayout } from '@/hooks';
import type { ImportActions } from './ImportButtons';

export function EmptyLibrary({ onPick, onTake }: ImportActions) {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const shortcut = useShortcutText('importPhoto');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Image alt="" aria-hidden source={illustration} style={styles.illustration} />
      <View style={styles.words}>
        <Label role="heading" aria-level={2} variant="heading" centred>
          {t('library.emptyTitle')}
        </Label>
        <Label variant="subtitle" tone="quiet" centred>
          {t('library.emptyHint')}
          {wide && `\n${t('library.emptyDropHint')}`}
        </Label>
      </View>
      <View style={styles.buttons}>
        <Button
          icon="plus"
          label={t('commands.importPhoto')}
          tooltip={t('commands.importPhoto')}
          shortcut={shortcut}
          onPress={onPick}
          style={styles.pick}
        />
        <Button
          variant="bare"
          icon="camera"
          label={t('library.takePhoto')}
          onPress={onTake}
          style={styles.take}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  illustration: { width: 200, height: 160 },
  words: { gap: space.sm, maxWidth: '100%' },
  buttons: { gap: space.sm, maxWidth: '100%' },
  pick: { minHeight: 52, paddingHorizontal: space.xl, borderRadius: radii.pill },
  take: { borderRadius: radii.pill },
});
