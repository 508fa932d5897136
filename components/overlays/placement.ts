import { clamp, type Box, type Size } from '@/domain/geometry';

const GAP = 6;

/** Under the anchor if it fits there, else above it; always inside the area. */
export function placeBeside(
  anchor: Box,
  { width, height }: Size,
  area: Box,
): { top: number; start: number } {
  const below = anchor.y + anchor.h + GAP;
  const above = anchor.y - GAP - height;
  const lowest = area.y + area.h - height;
  return {
    top: clamp(below > lowest && above >= area.y ? above : below, area.y, lowest),
    start: clamp(anchor.x + (anchor.w - width) / 2, area.x, area.x + area.w - width),
  };
}
