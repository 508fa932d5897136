import { RANGES } from '@/domain/limits';
import type { Preset } from '@/domain/project';
import { readNumber, readText } from '@/domain/typedInput';

export type PresetFields = Omit<Preset, 'id' | 'builtIn'>;

/** The form's fields as typed. */
export type PresetDraft = Record<keyof PresetFields, string>;

export const draftOf = (preset?: Preset): PresetDraft => ({
  name: preset?.name ?? '',
  width: String(preset?.width ?? ''),
  height: String(preset?.height ?? ''),
  marketplace: preset?.marketplace ?? '',
});

/** Each field's problem, and the preset once there is none. */
export function readDraft(draft: PresetDraft) {
  const name = readText(draft.name);
  const width = readNumber(draft.width, RANGES.presetSide);
  const height = readNumber(draft.height, RANGES.presetSide);
  const marketplace = draft.marketplace.trim() ? readText(draft.marketplace) : { value: '' };
  const problems = {
    name: name.problem,
    width: width.problem,
    height: height.problem,
    marketplace: marketplace.problem,
  };
  if (name.problem || width.problem || height.problem || marketplace.problem) return { problems };
  const fields: PresetFields = {
    name: name.value,
    width: width.value,
    height: height.value,
    marketplace: marketplace.value,
  };
  return { problems, fields };
}
