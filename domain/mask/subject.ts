'worklet';

import type { Mask } from '../ports';
import { meanUnder, toCells } from './cells';
import type { SubjectRule } from './model';
import { areaOfRuns, runsAbove } from './pieces';

/** Goes by area, since a photo of nothing still has a few confident pixels. */
export function hasSubject({ data }: Mask, rule: SubjectRule): boolean {
  const floor = Math.floor(rule.probability * 255);
  let missing = rule.share * data.length;
  for (let i = 0, end = data.length; i < end && missing > 0; i++) if (data[i] > floor) missing--;
  return missing <= 0;
}

const CLOSE_UP = { sure: 0.9, share: 0.1, trace: 0.05 };

/**
 * The fine model is unsure of an item that runs out of the photo on several sides. It counts if the
 * rough model is sure of something large, of which the fine one shows at least a trace.
 */
export function isCloseUp(fine: Mask, rough: Mask): boolean {
  const sure = runsAbove(rough, CLOSE_UP.sure);
  return (
    areaOfRuns(sure) >= CLOSE_UP.share * rough.data.length &&
    meanUnder(toCells(fine, rough), sure) >= CLOSE_UP.trace
  );
}
