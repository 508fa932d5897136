import type { TFunction } from 'i18next';
import type { PresetShape } from '@/config/presets';
import type { Preset } from '@/domain/project';

/** A built-in name is a key to translate; a seller's own is shown as typed. */
export const presetName = ({ name, builtIn }: Preset, t: TFunction): string =>
  builtIn ? t(`presets.shapes.${name as PresetShape}`) : name;

/** Says which preset it is outside its marketplace's group, as in "eBay · Square". */
export const presetTitle = (preset: Preset, t: TFunction): string =>
  [preset.marketplace, presetName(preset, t)].filter(Boolean).join(' · ');
