import { BRUSHES, type Brush } from '@/domain/project';
import type { EditorState } from '@/stores/editor';

export function brushInUse({ mode }: Pick<EditorState, 'mode'>): Brush | undefined {
  return BRUSHES.find((brush) => brush === mode);
}

/** As a share of the photo's short side. */
export function brushWidth({ brushSize }: EditorState): number {
  return brushSize / 1000;
}
