import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollPane } from '@/components';
import { space } from '@/constants';
import { useOpenProject } from '@/context/useEditor';
import type { Project } from '@/domain/project';

export interface PanelProps {
  project: Project;
}

/** Gives a panel the open project, and starts it afresh for each one. */
export function forOpenProject(Content: ComponentType<PanelProps>): ComponentType {
  return function OpenProjectPanel() {
    const project = useOpenProject();
    return project && <Content key={project.id} project={project} />;
  };
}

export function Panel({ children }: { children: ReactNode }) {
  return <ScrollPane contentContainerStyle={styles.content}>{children}</ScrollPane>;
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md },
});
