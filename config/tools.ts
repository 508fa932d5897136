import type { ItemKind } from '@/domain/items';

export const TOOLS = [
  { id: 'subject', command: 'toolSubject' },
  { id: 'frame', command: 'toolFrame' },
  { id: 'rotate', command: 'toolRotate' },
  { id: 'watermark', command: 'toolWatermark' },
  { id: 'text', command: 'toolText' },
  { id: 'arrow', command: 'toolArrow' },
  { id: 'blur', command: 'toolBlur' },
] as const;

export type ToolId = (typeof TOOLS)[number]['id'];

export const TOOL_OF_ITEM: Record<ItemKind, ToolId> = {
  labels: 'text',
  arrows: 'arrow',
  blurRegions: 'blur',
};
