import { FileError, type FileErrorCode } from '@/services/file-system';
import type { AppContext } from '@/state/app-context';

/** `location` is "the server" or "this iPad". */
const TEXT_BY_CODE: Record<FileErrorCode, (location: string) => string> = {
  notFound: (location) => `This file or folder wasn’t found on ${location}.`,
  permissionDenied: (location) => `You don’t have permission for this on ${location}.`,
  alreadyExists: (location) => `An item with this name already exists on ${location}.`,
  noSpace: (location) => `Not enough space on ${location}.`,
  writeFailed: () => 'The server couldn’t write the file. Its disk may be full.',
  notDirectory: () => 'This isn’t a folder.',
  notRegularFile: () => 'Devices, sockets and pipes can’t be copied.',
  symlinkedDirectory: () => 'This link to a folder wasn’t followed. Copy it on its own.',
  invalidName: (location) => `This name can’t be used on ${location}.`,
  unsupported: () => 'The server doesn’t support this.',
  disconnected: () => 'The connection was lost.',
  cancelled: () => 'Cancelled.',
  failure: (location) => `This didn’t work on ${location}. Try again.`,
};

export function getFileErrorText({ services }: AppContext, error: unknown): string {
  if (!(error instanceof FileError)) {
    return 'Something went wrong. Try again.';
  }
  const location = error.side === 'local' ? `this ${services.appInfo.deviceNoun}` : 'the server';
  return TEXT_BY_CODE[error.code](location);
}
