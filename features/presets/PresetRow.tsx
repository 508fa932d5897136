import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components';
import { palette, radii, TOUCH_TARGET } from '@/constants';
import { presetTitle } from '@/context/presetNames';
import { limitSize } from '@/domain/geometry';
import type { Preset } from '@/domain/project';
import { formatNumber } from '@/i18n';

const OUTLINE_SIDE = 24;

interface Props {
  preset: Preset;
  onPress?(): void;
  end?: ReactNode;
}

export function PresetRow({ preset, ...controls }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      {...controls}
      testID="preset-row"
      title={presetTitle(preset, t)}
      caption={t('presets.size', {
        width: formatNumber(preset.width),
        height: formatNumber(preset.height),
      })}
      start={
        <View style={styles.tile}>
          <View style={[styles.outline, limitSize(preset, OUTLINE_SIDE)]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.sageTint,
  },
  outline: { borderWidth: 2, borderColor: palette.sage, borderRadius: 3 },
});
