import type { ComponentType } from 'react';
import type { ToolId } from '@/config/tools';
import { ArrowPanel } from './ArrowPanel';
import { BlurPanel } from './BlurPanel';
import { FramePanel } from './FramePanel';
import { forOpenProject } from './Panel';
import { RotatePanel } from './RotatePanel';
import { SubjectPanel } from './SubjectPanel';
import { TextPanel } from './TextPanel';
import { WatermarkPanel } from './WatermarkPanel';

export const TOOL_PANELS: Record<ToolId, ComponentType> = {
  subject: forOpenProject(SubjectPanel),
  frame: forOpenProject(FramePanel),
  rotate: forOpenProject(RotatePanel),
  watermark: forOpenProject(WatermarkPanel),
  text: forOpenProject(TextPanel),
  arrow: forOpenProject(ArrowPanel),
  blur: forOpenProject(BlurPanel),
};
