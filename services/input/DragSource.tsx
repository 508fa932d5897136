import { DragDropContentView } from 'expo-drag-drop-content-view';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DragSourceProps } from './types';

export function DragSource({ uri, style, children }: DragSourceProps) {
  // Other Android apps may read a content address only.
  const value = Platform.OS === 'android' ? new File(uri).contentUri : uri;
  return (
    <DragDropContentView
      style={style}
      allowedMimeTypes={[]}
      // As an "image", iOS would encode it anew and lose its name.
      draggableSources={[{ type: 'file', value }]}
    >
      {children}
    </DragDropContentView>
  );
}
