// The browser's drags and clipboard both speak through a DataTransfer.
import type { IncomingFile } from '@/domain/ports';

/** Marks a drag that began in this app. */
export const OWN_DRAG_TYPE = 'application/x-listing-photos';

export const carriesOutsideFiles = (data: DataTransfer | null): data is DataTransfer =>
  data !== null && data.types.includes('Files') && !data.types.includes(OWN_DRAG_TYPE);

export const filesOf = (data: DataTransfer | null): IncomingFile[] =>
  Array.from(data?.files ?? [], (file) => ({ name: file.name, content: file }));
