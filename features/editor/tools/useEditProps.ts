import { useApp } from '@/context/AppContext';
import type { Edit } from '@/domain/edits';

/** Props that tie a control to an edit: shown on the canvas at once, stored only on release. */
export function useEditProps() {
  const { editor } = useApp();
  const previewing = (edit: Edit | null) => (edit ? editor.preview(edit) : editor.endPreview());

  return {
    slider: (editFor: (value: number) => Edit) => ({
      onSlide: (value: number) => editor.preview(editFor(value)),
      onCommit: (value: number) => editor.edit(editFor(value)),
      onCancel: editor.endPreview,
    }),

    choice: <Value>(editFor: (value: Value) => Edit) => ({
      onChange: (value: Value) => editor.edit(editFor(value)),
      onPreview: (value: Value | null) => previewing(value === null ? null : editFor(value)),
    }),

    option: (edit: Edit) => ({
      onPress: () => editor.edit(edit),
      onHoverChange: (hovered: boolean) => previewing(hovered ? edit : null),
    }),
  };
}
