'worklet';

import type { Mask } from '../ports';
import { paintRuns, toCells } from './cells';
import { settleHaze } from './haze';
import { fillHoles, judgeHoles } from './holes';
import type { Pixels } from './model';
import { solidify } from './solidify';
import { eraseStrays } from './strays';

/** Corrects the fine model's usual mistakes with the rough model's view of the whole item. */
export function mend(fine: Mask, rough: Mask, photo: Pixels): Mask {
  const holes = judgeHoles(toCells(fine, rough), rough, photo);
  const opened = { ...rough, data: rough.data.slice() };
  paintRuns(opened, holes.real, rough, 1, 0);

  const mask = { ...fine, data: fine.data.slice() };
  solidify(mask, opened);
  fillHoles(mask, holes, rough);
  settleHaze(mask, toCells(mask, rough), opened);
  eraseStrays(mask, rough);
  return mask;
}
