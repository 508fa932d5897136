import { useEffect, useRef, useState } from 'react';
import { useApp } from '@/context/AppContext';
import type { ExportedFile } from '@/domain/ports';
import { measureAnchor, type Anchor } from '@/hooks';
import type { FileMaker } from './fileMaker';

export type Destination = 'photos' | 'share';

const WINDOW_CORNER = { x: 0, y: 0, w: 1, h: 1 };

/** Sends the file to one destination at a time, as soon as it is made. */
export function useDelivery(projectId: string, maker: FileMaker, onSaved: () => void) {
  const { services, exportChoices } = useApp();
  const shareButton: Anchor = useRef(null);
  const [sendingTo, setSendingTo] = useState<Destination | null>(null);
  const [failure, setFailure] = useState<{ to: Destination; error: unknown } | null>(null);
  // A second tap can come before the next render.
  const busy = useRef(false);
  const delivered = useRef(false);

  useEffect(
    () => () => {
      if (delivered.current) exportChoices.forget(projectId);
    },
    [exportChoices, projectId],
  );

  async function share(file: ExportedFile) {
    await services.destinations.share(file, (await measureAnchor(shareButton)) ?? WINDOW_CORNER);
  }

  async function send(to: Destination) {
    if (busy.current) return;
    busy.current = true;
    setSendingTo(to);
    setFailure(null);
    try {
      const made = await maker.latest();
      if (made) {
        await (to === 'share' ? share(made.file) : services.destinations.saveToPhotos(made.file));
        delivered.current = true;
        // The sheet is closing, and stays busy until it has. A cancelled share looks like a done
        // one, so after sharing it stays open and claims nothing.
        if (to === 'photos') return onSaved();
      }
    } catch (error) {
      setFailure({ to, error });
    }
    busy.current = false;
    setSendingTo(null);
  }

  return { send, sendingTo, failure, shareButton, clearFailure: () => setFailure(null) };
}
