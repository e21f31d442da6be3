import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ServiceUnavailableError } from './http-errors.ts';
import { StartupError } from './startup-error.ts';

/** A `key` is a relative path that the server generated, never one that a user supplied. */
export interface FileStorage {
  writeFile: (key: string, content: Buffer) => Promise<void>;
  /** Resolves with null when `key` does not exist. */
  readFile: (key: string) => Promise<Buffer | null>;
  deleteFile: (key: string) => Promise<void>;
}

/** Creates `rootDirectory` if it is missing, and checks that it is writable. */
export async function prepareStorageDirectory(rootDirectory: string): Promise<void> {
  try {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`Cannot write to UPLOAD_DIRECTORY=${rootDirectory} (${String(error)}).`);
  }
}

export function createDiskStorage(rootDirectory: string): FileStorage {
  const resolveKey = (key: string): string => path.join(rootDirectory, key);
  const deleteFile = (key: string): Promise<void> => rm(resolveKey(key), { force: true });

  return {
    deleteFile,
    async writeFile(key, content) {
      try {
        await mkdir(path.dirname(resolveKey(key)), { recursive: true });
        await writeFile(resolveKey(key), content);
      } catch (error) {
        // A partial file would hold the space that a retry needs. The write's error is the one to report.
        await Promise.allSettled([deleteFile(key)]);
        throw new ServiceUnavailableError('storage_unavailable', `Cannot write ${key} to UPLOAD_DIRECTORY`, error);
      }
    },
    async readFile(key) {
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw new ServiceUnavailableError('storage_unavailable', `Cannot read ${key} from UPLOAD_DIRECTORY`, error);
      }
    },
  };
}
