import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { setFields } from '@/domain/edits';
import { PillStrip } from './PillStrip';
import { PresetRow } from './PresetRow';
import { useEditProps } from './useEditProps';

/** A marketplace's pill picks its first preset, so the usual choice takes one tap. */
export function PresetPicker({ presetId }: { presetId: string | null }) {
  const { t } = useTranslation();
  const { option } = useEditProps();
  const presets = useStore(useApp().catalog.store, (state) => state.presets);
  const current = presets.find(({ id }) => id === presetId);

  // Without a preset the last rows stay, so that nothing moves under the pointer.
  const [shown, setShown] = useState((current ?? presets[0]).marketplace);
  if (current && current.marketplace !== shown) setShown(current.marketplace);

  const firstOfEach = presets.filter(
    (preset) => preset === presets.find(({ marketplace }) => marketplace === preset.marketplace),
  );
  const pills = firstOfEach.map(({ id, marketplace }) => {
    const selected = marketplace === current?.marketplace;
    return {
      id,
      selected,
      label: marketplace || t('editor.frame.myPresets'),
      ...option(setFields({ presetId: selected ? presetId : id })),
    };
  });

  return (
    <View style={styles.stack}>
      <PillStrip
        label={t('editor.frame.marketplace')}
        showAllLabel={t('editor.frame.allMarketplaces')}
        pills={pills}
      />
      <View role="radiogroup" aria-label={t('editor.frame.preset')} style={styles.stack}>
        {presets
          .filter(({ marketplace }) => marketplace === shown)
          .map((preset) => (
            <PresetRow
              key={preset.id}
              preset={preset}
              selected={preset === current}
              {...option(setFields({ presetId: preset.id }))}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
