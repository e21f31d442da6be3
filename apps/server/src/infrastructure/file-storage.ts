import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ServiceUnavailableError } from './http-errors.ts';

/** A `key` is a relative path that the server generated, never one that a user supplied. */
export interface FileStorage {
  writeFile: (key: string, content: Buffer) => Promise<void>;
  /** Resolves with null when `key` does not exist. */
  readFile: (key: string) => Promise<Buffer | null>;
  deleteFile: (key: string) => Promise<void>;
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
        throw new ServiceUnavailableError('storage_unavailable', `Cannot write ${key} to UPLOAD_DIRECTORY`, error);
      }
    },
    async readFile(key) {
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
  };
}
