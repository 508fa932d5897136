import { createStore } from 'zustand/vanilla';
import { TOOL_OF_ITEM, type ToolId } from '@/config/tools';
import type { Edit } from '@/domain/edits';
import { failureCode, type FailureCode } from '@/domain/failure';
import { EMPTY_HISTORY, record, travel, type History } from '@/domain/history';
import { findItem, type ItemRef } from '@/domain/items';
import type { Brush, Composition, Project } from '@/domain/project';
import { keptObjects } from '@/domain/subject';
import type { Ledger } from './ledger';

export interface EditorState {
  projectId: string | null;
  /** Why the project cannot be shown. */
  failure: FailureCode | null;
  history: History<Composition>;
  /** Shown in place of the saved composition while a drag, a slider or a hover lasts. */
  live: Composition | null;
  tool: ToolId;
  selection: ItemRef | null;
  /** What a drag on the canvas does. */
  mode: 'select' | 'drawBlur' | Brush;
  /** In thousandths of the photo's short side. */
  brushSize: number;
  comparing: boolean;
  /** The detected object to outline, while its thumbnail is under the pointer. */
  highlightedObjectId: string | null;
}

const NOTHING_OPEN = {
  projectId: null,
  failure: null,
  history: EMPTY_HISTORY,
  live: null,
  selection: null,
  mode: 'select',
  comparing: false,
  highlightedObjectId: null,
} satisfies Partial<EditorState>;

function dropsEveryObject(project: Project): boolean {
  return project.removal.objects.length > 0 && keptObjects(project).length === 0;
}

export type Editor = ReturnType<typeof createEditor>;

/** The editing session. Every change to a composition goes through `edit`, to history and saver. */
export function createEditor(ledger: Ledger) {
  const store = createStore<EditorState>(() => ({ ...NOTHING_OPEN, tool: 'frame', brushSize: 50 }));
  let openBurst: string | undefined;

  function openProject(): Project | undefined {
    const { projectId } = store.getState();
    return projectId ? ledger.peek(projectId) : undefined;
  }

  const composition = (): Composition | undefined => openProject()?.composition;

  function replace(next: Composition, history: History<Composition>): void {
    const { projectId, selection } = store.getState();
    if (!projectId) return;
    const updatedAt = new Date().toISOString();
    ledger.update(projectId, (project) => ({
      ...project,
      updatedAt,
      thumbnailPath: null,
      composition: next,
    }));
    const stillThere = selection && findItem(next, selection) ? selection : null;
    store.setState({ history, live: null, selection: stillThere });
    if (!next.removeBackground && store.getState().tool === 'subject') {
      store.setState({ mode: 'select' });
    }
  }

  function step(direction: 'undo' | 'redo'): void {
    const present = composition();
    const result = present && travel(store.getState().history, present, direction);
    openBurst = undefined;
    if (result) replace(result.present, result.history);
  }

  function endPreview(): void {
    if (store.getState().live) store.setState({ live: null });
  }

  return {
    store,
    composition,
    endPreview,
    undo: (): void => step('undo'),
    redo: (): void => step('redo'),

    async open(projectId: string): Promise<void> {
      openBurst = undefined;
      store.setState({ ...NOTHING_OPEN, projectId });
      try {
        await ledger.load(projectId);
      } catch (error) {
        const stillOpen = store.getState().projectId === projectId;
        if (stillOpen) store.setState({ failure: failureCode(error) });
      }
      await ledger.flush();
    },

    close(): Promise<void> {
      store.setState(NOTHING_OPEN);
      return ledger.flush();
    },

    /** Edits in a row that name the same burst, such as typing or a held key, are one undo step. */
    edit(change: Edit, burst?: string): void {
      const project = openProject();
      if (!project) return endPreview();
      const present = project.composition;
      const next = change(present);
      const unchanged = JSON.stringify(next) === JSON.stringify(present);
      if (unchanged || dropsEveryObject({ ...project, composition: next })) return endPreview();
      const { history } = store.getState();
      const continues = burst !== undefined && burst === openBurst;
      openBurst = burst;
      replace(next, continues ? history : record(history, present));
    },

    /** Changes every step, so that undo cannot bring back something that is gone for good. */
    amendHistory(change: Edit): void {
      const { past, future } = store.getState().history;
      store.setState({ history: { past: past.map(change), future: future.map(change) } });
    },

    endBurst(): void {
      openBurst = undefined;
    },

    /** Shows an edit on the canvas without touching history or storage. */
    preview(change: Edit): void {
      const present = composition();
      if (present) store.setState({ live: change(present) });
    },

    showTool(tool: ToolId): void {
      const { tool: shown, selection } = store.getState();
      if (tool === shown) return;
      const kept = selection && TOOL_OF_ITEM[selection.kind] === tool ? selection : null;
      store.setState({ tool, selection: kept, mode: 'select', live: null });
    },

    /** Selecting something opens the tool that edits it. */
    select(selection: ItemRef | null): void {
      const tool = selection ? TOOL_OF_ITEM[selection.kind] : store.getState().tool;
      store.setState({ selection, tool, mode: 'select' });
    },
  };
}
