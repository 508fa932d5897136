import { DragDropContentView, type DropAsset } from 'expo-drag-drop-content-view';
import { File } from 'expo-file-system';
import type { IncomingFile } from '@/domain/ports';
import { temporaryFile } from './temporaryFile';
import type { DropZoneProps } from './types';

async function receive({ uri, fileName: name = '' }: DropAsset): Promise<IncomingFile> {
  if (!uri)
    return temporaryFile(name, () => Promise.reject(new Error('iOS could not load the item')));
  // iOS hands over a copy. Android lends the other app's original, which import must not delete.
  if (!uri.startsWith('content:')) return { name, content: uri };
  return temporaryFile(name, (copy) => new File(uri).copy(copy));
}

export function DropZone({ style, children, enabled, onHover, onDrop }: DropZoneProps) {
  const leave = () => onHover(false);

  async function drop(assets: DropAsset[]) {
    leave();
    const files = assets.filter(({ text }) => text === undefined).map(receive);
    if (files.length > 0) onDrop(await Promise.all(files));
  }

  return (
    <DragDropContentView
      style={style}
      allowedMimeTypes={enabled ? undefined : []}
      onEnter={() => onHover(enabled)}
      onExit={leave}
      onDragEnd={leave}
      onDrop={({ assets }) => void drop(assets)}
    >
      {children}
    </DragDropContentView>
  );
}
