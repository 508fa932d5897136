import { useEffect, useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { OWN_DRAG_TYPE } from './dataTransfer';
import type { DragSourceProps } from './types';

export function DragSource({ uri, file, style, children }: DragSourceProps) {
  const view = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const source = view.current as unknown as HTMLElement;

    function start({ dataTransfer }: DragEvent) {
      if (!dataTransfer) return;
      const { name, mimeType, bytes } = file;
      dataTransfer.effectAllowed = 'copy';
      // Pages read the file; Chromium gives the desktop and other apps the download.
      dataTransfer.items.add(new File([bytes as BlobPart], name, { type: mimeType }));
      dataTransfer.setData('DownloadURL', `${mimeType}:${name.replaceAll(':', '-')}:${uri}`);
      dataTransfer.setData(OWN_DRAG_TYPE, name);
    }

    source.draggable = true;
    source.addEventListener('dragstart', start);
    return () => source.removeEventListener('dragstart', start);
  }, [uri, file]);

  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
