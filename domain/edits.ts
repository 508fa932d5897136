import { newBlurRegion, newWatermark } from './defaults';
import { boxContains, centreOf, type Box } from './geometry';
import type { Aspect, Composition, FrameSettings, Profile, Watermark } from './project';

export type Edit = (composition: Composition) => Composition;

export function setFields(fields: Partial<Composition>): Edit {
  return (composition) => ({ ...composition, ...fields });
}

export function setFrame(fields: Partial<FrameSettings>): Edit {
  return (composition) => ({ ...composition, frame: { ...composition.frame, ...fields } });
}

/** A preset fixes the pixels, so choosing an aspect clears it. */
export function setAspect(aspect: Aspect): Edit {
  return (composition) => ({ ...setFrame({ aspect })(composition), presetId: null });
}

export function forgetPreset(presetId: string): Edit {
  return (composition) =>
    composition.presetId === presetId ? setAspect('free')(composition) : composition;
}

/** Into (−180, 180], so that two quarter turns read 180 and three read −90. */
export function normalizeDegrees(degrees: number): number {
  return 180 - ((((180 - degrees) % 360) + 360) % 360);
}

export function rotateBy(degrees: number): Edit {
  return (composition) => ({
    ...composition,
    rotationDeg: normalizeDegrees(composition.rotationDeg + degrees),
  });
}

export function toggleObject(id: string): Edit {
  return (composition) => {
    const dropped = composition.droppedObjectIds;
    const droppedObjectIds = dropped.includes(id)
      ? dropped.filter((other) => other !== id)
      : [...dropped, id];
    return { ...composition, droppedObjectIds };
  };
}

export function setLogo(logoPath: string): Edit {
  return (composition) => ({
    ...composition,
    watermark: { ...(composition.watermark ?? newWatermark(logoPath)), logoPath },
  });
}

export function setWatermark(fields: Partial<Watermark>): Edit {
  return (composition) => ({
    ...composition,
    watermark: composition.watermark && { ...composition.watermark, ...fields },
  });
}

export function applyProfile({ frame, presetId, watermark }: Profile): Edit {
  return setFields({ frame, presetId, watermark });
}

/** A plate found again keeps its region, with whatever the seller did to it. */
export function addPlates(boxes: readonly Box[], newId: () => string): Edit {
  return (composition) => {
    const known = composition.blurRegions.filter((region) => region.source === 'auto');
    const added = boxes
      .filter((box) => !known.some((region) => boxContains(region.bbox, centreOf(box))))
      .map((box) => newBlurRegion(newId(), box, 'auto'));
    return { ...composition, blurRegions: [...composition.blurRegions, ...added] };
  };
}

/** Blur regions stay: they hide something rather than add something. */
export const leaveOutOverlays: Edit = setFields({ watermark: null, labels: [], arrows: [] });
