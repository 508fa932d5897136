import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INK_SWATCHES, palette, space, SWATCHES, type SwatchName } from '@/constants';
import { TRANSPARENT, WHITE, type Colour } from '@/domain/project';
import { ColourMixer } from './ColourMixer';
import { Label } from './Label';
import { Swatch } from './Swatch';

const NAMED = { ...SWATCHES, transparent: TRANSPARENT };

interface Props {
  label: string;
  value: Colour;
  swatches?: readonly SwatchName[];
  allowTransparent?: boolean;
  onChange(colour: Colour): void;
  /** The colour under the pointer or being mixed, then null. */
  onPreview?(colour: Colour | null): void;
  testID?: string;
}

export function ColourField({
  label,
  value,
  swatches = INK_SWATCHES,
  allowTransparent,
  onChange,
  onPreview,
  testID,
}: Props) {
  const { t } = useTranslation();
  const [mixing, setMixing] = useState(false);
  const names = allowTransparent ? [...swatches, 'transparent' as const] : swatches;
  const isCustom = names.every((name) => NAMED[name] !== value);

  return (
    <View testID={testID} style={styles.field}>
      <Label variant="control" tone="quiet">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {names.map((name) => (
          <Swatch
            key={name}
            label={t(`common.colours.${name}`)}
            colour={NAMED[name]}
            selected={NAMED[name] === value}
            onHoverChange={(hovered) => onPreview?.(hovered ? NAMED[name] : null)}
            onPress={() => {
              onPreview?.(null);
              onChange(NAMED[name]);
            }}
          />
        ))}
        <Swatch
          role="button"
          aria-expanded={mixing}
          label={t('common.colours.custom')}
          icon={mixing ? 'chevron-up' : 'edit-2'}
          colour={isCustom ? value : palette.chip}
          selected={isCustom}
          onPress={() => setMixing(!mixing)}
        />
      </View>
      {mixing && (
        <ColourMixer
          value={value === TRANSPARENT ? WHITE : value}
          onChange={onChange}
          onPreview={onPreview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
});
