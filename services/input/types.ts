import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { KeyStroke } from '@/domain/keys';
import type { ExportedFile, IncomingFile } from '@/domain/ports';

export interface HardwareInputOptions {
  /** Returns true when it used the key. */
  onKey(stroke: KeyStroke): boolean;
  /** Gets no files when the clipboard holds no image. */
  onPaste(files: IncomingFile[]): void;
  /** One of the app's text fields has the focus. The browser sees this for itself. */
  typing: boolean;
}

interface ContainerProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DropZoneProps extends ContainerProps {
  enabled: boolean;
  onHover(active: boolean): void;
  /** Gets every dropped file, image or not. */
  onDrop(files: IncomingFile[]): void;
}

export interface DragSourceProps extends ContainerProps {
  /** A file address on phones, a blob address in the browser. */
  uri: string;
  file: ExportedFile;
}
