import type { ReactNode } from 'react';
import { present, type OverlayLook } from './stack';

interface Sheet extends Omit<OverlayLook, 'kind'> {
  id: string;
  render(close: () => void): ReactNode;
}

/** A bottom sheet in a narrow window, a popover or card in a wide one. Settles when it closes. */
export const openSheet = ({ render, ...sheet }: Sheet): Promise<void> =>
  present<void>({
    ...sheet,
    kind: 'sheet',
    dismissed: undefined,
    render: (answer) => render(() => answer()),
  });
