import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton, Label, Spinner } from '@/components';
import { palette, radii, shadows, space } from '@/constants';
import { useApp } from '@/context/AppContext';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library, importer } = useApp();
  const total = useStore(library.store, (state) => state.total);
  const waiting = useStore(importer.store, (state) => state.waiting);
  const count = total > 0 ? t('library.count', { count: total }) : t('library.noProjects');

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.words}>
          <Label role="heading" variant="title">
            {t('library.title')}
          </Label>
          <View aria-live="polite" style={styles.status}>
            {waiting > 0 && <Spinner size={16} color={palette.sage} />}
            <Label variant="subtitle" tone="quiet" style={styles.words}>
              {waiting > 0 ? t('library.importing', { count: waiting }) : count}
            </Label>
          </View>
        </View>
        <IconButton
          icon="settings"
          size={22}
          tone="sage"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.gear}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
    boxShadow: shadows.header,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  gear: { width: 48, height: 48, borderRadius: radii.pill, backgroundColor: palette.sageTint },
});
