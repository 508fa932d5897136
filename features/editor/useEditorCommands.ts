import { TOOLS } from '@/config/tools';
import { useApp } from '@/context/AppContext';
import { useEditor } from '@/context/useEditor';
import { rotateBy, setFields } from '@/domain/edits';
import { useCommands, type CommandHandlers } from '@/hooks';
import { useSiblings } from './useSiblings';

export interface EditorActions {
  projectId: string;
  /** False while another screen covers the editor. */
  active: boolean;
  onBack(): void;
  onOpen(projectId: string): void;
  onExport(): void;
}

/** The keys and buttons that act on the project as a whole. */
export function useEditorCommands({ projectId, active, onBack, onOpen, onExport }: EditorActions) {
  const { editor, catalog } = useApp();
  const canUndo = useEditor(({ history }) => history.past.length > 0);
  const canRedo = useEditor(({ history }) => history.future.length > 0);
  const broken = useEditor(({ failure }) => failure !== null);
  const { previous, next } = useSiblings(projectId);

  function stepPreset(step: 1 | -1): void {
    const { presets } = catalog.store.getState();
    const at = presets.findIndex(({ id }) => id === editor.composition()?.presetId);
    const target = at < 0 ? presets[0] : presets.at((at + step) % presets.length);
    editor.edit(setFields({ presetId: target?.id }));
  }

  const open = (id?: string) => ({ enabled: id !== undefined, run: () => id && onOpen(id) });
  const tools: CommandHandlers = Object.fromEntries(
    TOOLS.map(({ id, command }) => [command, { run: () => editor.showTool(id) }]),
  );

  useCommands(
    {
      ...tools,
      undo: { run: editor.undo, enabled: canUndo },
      redo: { run: editor.redo, enabled: canRedo },
      rotateRight: { run: () => editor.edit(rotateBy(90)) },
      rotateLeft: { run: () => editor.edit(rotateBy(-90)) },
      nextPreset: { run: () => stepPreset(1) },
      previousPreset: { run: () => stepPreset(-1) },
      previousProject: open(previous),
      nextProject: open(next),
      export: { run: onExport, enabled: !broken },
      cancel: { run: (stroke) => !stroke?.typing && onBack() },
    },
    { active },
  );
}
