export type FailureCode =
  | 'emptyFile'
  | 'notAnImage'
  | 'damagedImage'
  | 'unreadableFile'
  | 'fileTooLarge'
  | 'tooManyPixels'
  | 'tooManyFiles'
  | 'nothingToPaste'
  | 'storageFull'
  | 'missingFile'
  | 'damagedProject'
  | 'newerLibrary'
  | 'libraryInUse'
  | 'noGraphics'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'photosDenied'
  | 'formatRefused'
  | 'notCutOut'
  | 'outOfMemory'
  | 'unexpected';

/** An error whose cause the interface can name in the seller's language. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    cause?: unknown,
  ) {
    super(code, { cause });
    this.name = 'Failure';
  }
}

/** Goes by name and message, which survive the trip from a worker where the class does not. */
export function failureCode(error: unknown): FailureCode {
  const { name, message } = (error ?? {}) as Partial<Error>;
  return name === 'Failure' ? (message as FailureCode) : 'unexpected';
}
