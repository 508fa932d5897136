import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Label, Segmented, SliderRow } from '@/components';
import { FORMAT_OPTIONS } from '@/config/formats';
import { space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { showFailure } from '@/context/showFailure';
import { RANGES } from '@/domain/limits';

export function ExportDefaults() {
  const { t } = useTranslation();
  const { settings } = useApp();
  const { defaultFormat, defaultQuality } = useStore(settings.store);
  return (
    <View style={styles.fields}>
      <View style={styles.field}>
        <Label variant="control" tone="quiet">
          {t('settings.format')}
        </Label>
        <Segmented
          label={t('settings.format')}
          options={FORMAT_OPTIONS}
          value={defaultFormat}
          onChange={(value) => settings.change({ defaultFormat: value }).catch(showFailure)}
        />
      </View>
      <View>
        <SliderRow
          label={t('settings.quality')}
          range={RANGES.quality}
          value={defaultQuality}
          onCommit={(value) => settings.change({ defaultQuality: value }).catch(showFailure)}
        />
        <Label variant="small" tone="quiet">
          {t('settings.qualityHint')}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  field: { gap: space.sm },
});
