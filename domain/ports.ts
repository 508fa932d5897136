// What the app asks of a device. Paths are relative to the document folder, which iOS moves.
// A method that fails for a reason the seller can act on rejects with a `Failure`.
import type { Box, Size } from './geometry';
import type {
  Composition,
  DetectedObject,
  Preset,
  Profile,
  Project,
  ProjectSummary,
  Source,
} from './project';
import type { AppSettings, Format } from './settings';

export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Creates the folders on the way. Leaves no partial file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a folder with its contents. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names directly inside a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** An address that an `<Image>` can show, until `release` is called. */
  display(path: string): Promise<{ uri: string; release(): void }>;
}

/** A file from a picker, the camera, a drop or the clipboard. */
export interface IncomingFile {
  name: string;
  /** A file address on phones; the file itself in the browser. */
  content: string | Blob;
}

/** Imports consume the incoming file: its temporary copy is gone whether they succeed or not. */
export interface ImageStore {
  /**
   * Writes into the project's folder. `onPreview` is called once the reduced copy can be read, and
   * the full-size one, which takes longer, is made when it resolves.
   */
  importPhoto(
    file: IncomingFile,
    projectId: string,
    onPreview?: (source: Source) => Promise<void>,
  ): Promise<Source>;
  /** Resolves to the logo's path. Logos never change, so projects and profiles share them. */
  importLogo(file: IncomingFile): Promise<string>;
  /** Reduces a drawn PNG to a thumbnail under a new name, and resolves to its path. */
  saveThumbnail(png: Uint8Array, projectId: string): Promise<string>;
  /** Deletes the temporary copy of a file that will not be imported. */
  discard(file: IncomingFile): Promise<void>;
}

export interface ProjectStore {
  count(): Promise<number>;
  /** The most recently edited come first. A damaged project is listed, so that it can be deleted. */
  list(limit: number): Promise<ProjectSummary[]>;
  load(id: string): Promise<Project>;
  /** Inserts or replaces the whole project in one transaction. */
  save(project: Project): Promise<void>;
  remove(id: string): Promise<void>;
  /** Projects whose removal is pending or running, oldest first. */
  unfinishedIds(): Promise<string[]>;
  /** Every file that a project or a profile names; with an id, only that project's. */
  referencedPaths(projectId?: string): Promise<Set<string>>;
  /** Every logo that a project or a profile uses. */
  logoPaths(): Promise<Set<string>>;
}

/** Custom presets only. */
export interface PresetStore {
  list(): Promise<Preset[]>;
  save(preset: Preset): Promise<void>;
  projectIdsUsing(id: string): Promise<string[]>;
  /** Also moves the projects and profiles that use it to no preset and free aspect. */
  remove(id: string): Promise<void>;
}

export interface ProfileStore {
  list(): Promise<Profile[]>;
  /** Saving a default profile unsets the previous default. */
  save(profile: Profile): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface SettingsStore {
  /** Never rejects: what cannot be read falls back to its default. */
  load(): Promise<AppSettings>;
  save(settings: AppSettings): Promise<void>;
}

/** One byte of coverage a pixel, stretched over the whole photo. */
export interface Mask extends Size {
  data: Uint8Array;
}

export interface SegmentOptions {
  /** Where the mask files go, each under a new name. */
  maskFolder: string;
  /** Use the small model alone. */
  lowMemory: boolean;
  signal: AbortSignal;
  onRoughMask(mask: Mask): void;
  /** The large model, which takes every core for seconds, starts when this resolves. */
  giveWay?(): Promise<void>;
}

export interface Segmenter {
  /** Starts loading the models, for instance while the picker is open. */
  warmUp(): void;
  /** No objects means that no subject was found. */
  segment(
    imagePath: string,
    options: SegmentOptions,
  ): Promise<{ objects: Omit<DetectedObject, 'id'>[] }>;
}

export interface PlateDetector {
  warmUp(): void;
  detect(imagePath: string): Promise<{ bbox: Box; confidence: number }[]>;
}

/** Plain data, so that it can cross to another thread. */
export interface RenderJob {
  source: Source;
  /** The kept objects' masks; null when the whole photo is the subject. */
  maskPaths: string[] | null;
  composition: Composition;
  size: Size;
  format: Format;
  quality: number;
  /** Draw from the reduced copy, as a thumbnail does. */
  draft: boolean;
}

export interface Rendering {
  bytes: Uint8Array;
  /** Output pixels to a pixel of the source. */
  enlargement: number;
}

export interface Renderer {
  /** Gets ready to draw this photo, so that the wait for its mask is not wasted. */
  warmUp(source: Source): void;
  render(job: RenderJob, onProgress?: (share: number) => void): Promise<Rendering>;
}

export interface FontSource {
  /** The addresses of the bundled faces that a label needs, in the order to try them. */
  facesFor(text: string): Promise<string[]>;
}

/** The pickers resolve to nothing when the seller cancels. */
export interface PhotoSources {
  pickPhoto(): Promise<IncomingFile | null>;
  takePhoto(): Promise<IncomingFile | null>;
  pickFile(): Promise<IncomingFile | null>;
  /** A photo that Android delivered after it had killed the app behind the camera. */
  recoverPhoto(): Promise<IncomingFile | null>;
  openSystemSettings(): Promise<void>;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Destinations {
  saveToPhotos(file: ExportedFile): Promise<void>;
  /** The anchor, in window points, is where an iPad's share popover points. */
  share(file: ExportedFile, anchor: Box): Promise<void>;
  /** An address from which the file can be shown and dragged into another app, until `release`. */
  offer(file: ExportedFile): Promise<{ uri: string; release(): void }>;
}

export interface Storage {
  files: FileStore;
  images: ImageStore;
  projects: ProjectStore;
  presets: PresetStore;
  profiles: ProfileStore;
  settings: SettingsStore;
}

export interface Services extends Storage {
  segmenter: Segmenter;
  plateDetector: PlateDetector;
  renderer: Renderer;
  fonts: FontSource;
  photos: PhotoSources;
  destinations: Destinations;
  newId(): string;
}
