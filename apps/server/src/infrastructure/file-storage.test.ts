import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDiskStorage } from './file-storage.ts';

vi.mock('node:fs/promises', { spy: true });

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'halal-storage-'));
});

afterEach(() => rm(directory, { recursive: true }));

test('a write that fails with ENOSPC leaves no partial file', async () => {
  vi.mocked(writeFile).mockImplementationOnce(async (filePath) => {
    await writeFile(filePath, 'name,');
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  });

  const write = createDiskStorage(directory).writeFile('listings.csv', Buffer.from('name,lat,lng'));

  await expect(write).rejects.toMatchObject({ status: 503, code: 'storage_unavailable' });
  expect(await readdir(directory)).toEqual([]);
});

test('a file that cannot be read answers 503', async () => {
  await mkdir(path.join(directory, 'photo.jpg'));

  await expect(createDiskStorage(directory).readFile('photo.jpg')).rejects.toMatchObject({ status: 503 });
});
