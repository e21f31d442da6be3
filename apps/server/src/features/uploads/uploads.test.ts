import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getThumbnailPath, MAX_UPLOAD_BYTES, uploadFile } from '@halal/contracts/uploads';
import { DAY_MS } from '@halal/domain/time';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createApplication, createEvidence, createPhoto } from '../../../../../test/factories/applications.ts';
import { createBusiness, createDeal } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { purgeUnattachedUploads } from './purge.ts';
import { attachUploads, detachUploads } from './service.ts';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const server = await setUpTestServer();

const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
/** The `ftyp` box that starts an iPhone's HEIC file. */
const HEIC_BYTES = Buffer.concat([Buffer.from([0, 0, 0, 24]), Buffer.from('ftypheic\0\0\0\0mif1heic')]);

let member;

beforeEach(async () => {
  member = await server.createMember();
});

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function uploadBytes(bytes, purpose = 'photo') {
  return (await uploadFile(member.client, new File([bytes], 'a.jpg', { type: 'image/jpeg' }), purpose)).path;
}

async function downloadBytes(client, uploadPath) {
  const response = await client.send({ method: 'GET', path: uploadPath });
  return Buffer.from(await response.arrayBuffer());
}

async function downloadMetadata(uploadPath) {
  return sharp(await downloadBytes(server.guestClient, uploadPath)).metadata();
}

describe('encoding', () => {
  test('a 40×20 JPEG with orientation 6 and GPS tags is served 20×40 without metadata', async () => {
    const original = await createImage(40, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 54/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

    const { width, height, exif, orientation } = await downloadMetadata(await uploadBytes(original));

    expect({ width, height, exif, orientation }).toEqual({ width: 20, height: 40 });
  });

  test('a large PNG is served as a reduced JPEG with a thumbnail', async () => {
    const photoPath = await uploadBytes(await createImage(3000, 30).png().toBuffer());

    expect(await downloadMetadata(photoPath)).toMatchObject({ format: 'jpeg', width: 2000 });
    expect(await downloadMetadata(getThumbnailPath(photoPath))).toMatchObject({ format: 'jpeg', width: 640 });
  });

  test.each([
    ['HEIC', HEIC_BYTES],
    ['HTML', Buffer.from('<!doctype html><p>Menu</p>')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['PDF', PDF_BYTES],
    ['zero', Buffer.alloc(0)],
  ])('a photo of %s bytes named a.jpg is refused with the cause and not stored', async (_format, bytes) => {
    await expect(uploadBytes(bytes)).rejects.toMatchObject({
      code: 'unsupported_file',
      message: expect.stringContaining('JPEG, PNG or WebP'),
    });
    expect(await server.database('uploads')).toEqual([]);
  });

  test('the refusal of a HEIC file names its format', async () => {
    await expect(uploadBytes(HEIC_BYTES)).rejects.toThrow('file has format HEIC');
  });

  test('a truncated JPEG is refused', async () => {
    const jpeg = await createImage(400, 400).jpeg().toBuffer();

    await expect(uploadBytes(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({ code: 'unsupported_file' });
  });
});

describe('limits', () => {
  test('a file of exactly 10 MB is accepted', async () => {
    const pdf = Buffer.concat([PDF_BYTES], MAX_UPLOAD_BYTES);

    await expect(uploadBytes(pdf, 'evidence')).resolves.toMatch(/\.pdf$/);
  });

  test('a file above 10 MB is refused with the limit', async () => {
    await expect(uploadBytes(Buffer.alloc(MAX_UPLOAD_BYTES + 1))).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining('10000000'),
    });
  });

  test('an image above 50 megapixels is refused with the limit', async () => {
    const jpeg = await createImage(10_000, 5001).jpeg({ quality: 1, optimiseCoding: false }).toBuffer();

    await expect(uploadBytes(jpeg)).rejects.toMatchObject({
      code: 'image_too_large',
      message: expect.stringContaining('50000000'),
    });
  });
});

describe('access', () => {
  test('evidence is readable by its uploader and by an administrator', async () => {
    const evidencePath = await uploadBytes(PDF_BYTES, 'evidence');
    const admin = await server.createAdmin();

    expect(await downloadBytes(member.client, evidencePath)).toEqual(PDF_BYTES);
    expect(await downloadBytes(admin.client, evidencePath)).toEqual(PDF_BYTES);
  });

  test('an evidence thumbnail is hidden from another member', async () => {
    const thumbnailPath = getThumbnailPath(await uploadBytes(await createImage(8, 8).jpeg().toBuffer(), 'evidence'));
    const otherMember = await server.createMember();

    await expect(downloadBytes(otherMember.client, thumbnailPath)).rejects.toMatchObject({ status: 404 });
  });

  test('evidence is not served by the public photo route', async () => {
    const photoPath = (await createEvidence(member)).replace('/evidence/', '/photos/');

    await expect(downloadBytes(server.guestClient, photoPath)).rejects.toMatchObject({ status: 404 });
  });

  test("a user cannot attach another user's upload", async () => {
    const photoPath = await createPhoto(await server.createMember());

    const attachment = attachUploads(server.database, member.id, [photoPath]);

    await expect(attachment).rejects.toMatchObject({ code: 'upload_not_found' });
  });
});

describe('purge', () => {
  test('deletes an unattached upload and its thumbnail after 7 days', async () => {
    const photoPath = await createPhoto(member);
    server.clock.advanceTime(8 * DAY_MS);

    await purgeUnattachedUploads(server.context);

    await expect(downloadMetadata(photoPath)).rejects.toMatchObject({ status: 404 });
    await expect(downloadMetadata(getThumbnailPath(photoPath))).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['a listing', (photo) => createBusiness(server, { photos: [photo] })],
    ['a deal', async (photo) => createDeal(server, await createBusiness(server), { photo })],
  ])('keeps a detached photo that %s still shows', async (_record, createRecord) => {
    const photoPath = await createPhoto(member);
    await createRecord(photoPath);
    await detachUploads(server.database, [photoPath]);
    server.clock.advanceTime(8 * DAY_MS);

    await purgeUnattachedUploads(server.context);

    expect(await downloadMetadata(photoPath)).toMatchObject({ format: 'jpeg' });
  });

  test('keeps detached evidence that an application still refers to', async () => {
    const { ownershipEvidence } = await createApplication(member);
    await detachUploads(server.database, ownershipEvidence);
    server.clock.advanceTime(8 * DAY_MS);

    await purgeUnattachedUploads(server.context);

    expect(await server.database('uploads').pluck('path')).toEqual(ownershipEvidence);
  });

  test('keeps attached and recent uploads', async () => {
    const attachedPath = await createPhoto(member);
    await attachUploads(server.database, member.id, [attachedPath]);
    server.clock.advanceTime(8 * DAY_MS);
    const recentPath = await createPhoto(member);

    await purgeUnattachedUploads(server.context);

    expect(await server.database('uploads').orderBy('created_at').pluck('path')).toEqual([attachedPath, recentPath]);
  });
});

describe('full disk', () => {
  /** Makes the next write store half of its content and fail, as a full disk does. */
  function failNextWriteWithEnospc() {
    vi.mocked(writeFile).mockImplementationOnce(async (filePath, content) => {
      await writeFile(filePath, content.subarray(0, content.length / 2));
      throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
    });
  }

  test('ENOSPC answers 503, and a retry succeeds once there is space', async () => {
    failNextWriteWithEnospc();
    await expect(uploadBytes(PDF_BYTES, 'evidence')).rejects.toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });

    const evidencePath = await uploadBytes(PDF_BYTES, 'evidence');

    expect(await downloadBytes(member.client, evidencePath)).toEqual(PDF_BYTES);
  });

  test('ENOSPC leaves no partial file', async () => {
    const directory = path.join(server.context.config.UPLOAD_DIRECTORY, 'uploads/evidence');
    await createEvidence(member);
    const expectedFileNames = await readdir(directory);
    failNextWriteWithEnospc();

    await expect(uploadBytes(PDF_BYTES, 'evidence')).rejects.toMatchObject({ status: 503 });

    expect(await readdir(directory)).toEqual(expectedFileNames);
  });
});
