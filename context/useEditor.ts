import { useStore } from 'zustand';
import type { Project } from '@/domain/project';
import type { EditorState } from '@/stores/editor';
import { useApp } from './AppContext';

export function useEditor<Value>(select: (state: EditorState) => Value): Value {
  return useStore(useApp().editor.store, select);
}

/** The open project as saved: a drag or a hover in progress does not change it. */
export function useOpenProject(): Project | undefined {
  const id = useEditor((state) => state.projectId);
  return useStore(useApp().ledger.store, ({ projects }) => (id ? projects[id] : undefined));
}
