'worklet';

import type { Mask } from '../ports';
import type { SubjectRule } from './model';

/** Goes by area, since a photo of nothing still has a few confident pixels. */
export function hasSubject({ data }: Mask, rule: SubjectRule): boolean {
  const floor = Math.floor(rule.probability * 255);
  let missing = rule.share * data.length;
  for (let i = 0, end = data.length; i < end && missing > 0; i++) if (data[i] > floor) missing--;
  return missing <= 0;
}
