import { useEffect, useEffectEvent } from 'react';
import { showShortcuts, useOverlayOpen } from '@/components';
import { useApp } from '@/context/AppContext';
import { useHardwareInput } from '@/context/input';
import { showFailure } from '@/context/showFailure';
import { useImport } from '@/context/useImport';
import { Failure } from '@/domain/failure';
import type { IncomingFile } from '@/domain/ports';
import { dispatchKey, useCommands, useIsTyping } from '@/hooks';

/** What reaches the app on any screen: keys, the clipboard, and a photo left from the last run. */
export function GlobalInput(): null {
  const { photos, images } = useApp().services;
  const { pickPhoto, importFiles } = useImport();
  const overlayOpen = useOverlayOpen();

  function paste(files: IncomingFile[]) {
    // An import would change the screen under a question about it.
    if (overlayOpen) files.forEach((file) => images.discard(file).catch(console.error));
    else if (files.length === 0) showFailure(new Failure('nothingToPaste'));
    else void importFiles(files);
  }

  useHardwareInput({ onKey: dispatchKey, onPaste: paste, typing: useIsTyping() });
  useCommands({ importPhoto: { run: pickPhoto }, shortcuts: { run: showShortcuts } });

  const receive = useEffectEvent((file: IncomingFile | null) => file && importFiles([file]));
  useEffect(() => {
    photos.recoverPhoto().then((file) => receive(file), showFailure);
  }, [photos]);

  return null;
}
