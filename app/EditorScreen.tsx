import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { EditorLayout } from '@/features/editor/EditorLayout';
import { openExportSheet } from '@/features/export';
import type { ViewHandle } from '@/hooks';
import type { ScreenProps } from './routes';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const exportButton = useRef<ViewHandle>(null);
  return (
    <EditorLayout
      projectId={route.params.projectId}
      active={useIsFocused()}
      exportButton={exportButton}
      onBack={() => navigation.popTo('Home')}
      onOpen={(projectId) => navigation.setParams({ projectId })}
      onExport={() => void openExportSheet(exportButton)}
    />
  );
}
