import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { radii, space } from '@/constants';
import type { Colour } from '@/domain/project';
import { readColour } from '@/domain/typedInput';
import { useFocusedKeys } from '@/hooks/useFocusedKeys';
import { Direction } from './Direction';
import { ValueField } from './ValueField';

interface Props {
  value: Colour;
  onChange(colour: Colour): void;
  onPreview?(colour: Colour | null): void;
}

const FULL_HEX_DIGITS = 6;

const opaque = (hex: string): Colour => hex.slice(0, 7).toUpperCase();

export function ColourMixer({ value, onChange, onPreview }: Props) {
  const { t } = useTranslation();
  const { focusProps } = useFocusedKeys(({ key }) =>
    key.startsWith('Arrow') ? 'platform' : undefined,
  );
  const dropPreview = useEffectEvent(() => onPreview?.(null));
  useEffect(() => () => dropPreview(), []);

  return (
    <View style={styles.stack}>
      {/* The picker lays itself out for the direction that the app was launched in. */}
      <Direction value={I18nManager.isRTL ? 'rtl' : 'ltr'} {...focusProps}>
        <ColorPicker
          value={value}
          thumbSize={28}
          sliderThickness={28}
          boundedThumb
          onChangeJS={({ hex }) => onPreview?.(opaque(hex))}
          onCompleteJS={({ hex }) => {
            onPreview?.(null);
            onChange(opaque(hex));
          }}
          style={styles.stack}
        >
          <Panel1
            accessibilityLabel={t('common.colours.shade')}
            accessibilityHint=""
            style={styles.shades}
          />
          <HueSlider accessibilityLabel={t('common.colours.hue')} style={styles.hues} />
        </ColorPicker>
      </Direction>
      <ValueField
        label={t('common.hexColour')}
        value={value}
        format={String}
        read={readColour}
        mayGrow={(text) => text.length < FULL_HEX_DIGITS}
        onChange={onChange}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  shades: { height: 132, borderRadius: radii.control },
  hues: { borderRadius: radii.sheet },
});
