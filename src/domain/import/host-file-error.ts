import { formatCount } from '../count-text';
import { MAX_IMPORT_HOST_COUNT } from './parsed-host';

/** Rejects the whole file. `message` is shown to the user. */
export class HostFileError extends Error {}

/** Skips one host. `message` is shown to the user, and `lineNumber` locates the cause. */
export class HostEntryError extends Error {
  constructor(
    message: string,
    readonly lineNumber: number,
  ) {
    super(message);
  }
}

/** Returns the result of `callback`, or the `HostEntryError` that it throws. */
export function catchEntryError<Result>(callback: () => Result): Result | HostEntryError {
  try {
    return callback();
  } catch (error) {
    if (error instanceof HostEntryError) {
      return error;
    }
    throw error;
  }
}

export function assertHostCount(hostCount: number): void {
  if (hostCount > MAX_IMPORT_HOST_COUNT) {
    throw new HostFileError(
      `This file has more than ${formatCount(MAX_IMPORT_HOST_COUNT, 'host')}. Split it into smaller files.`,
    );
  }
}
