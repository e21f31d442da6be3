import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getThumbnailPath } from '@halal/contracts/uploads';
import { encodeImage } from '@halal/server/features/uploads/images';
import { attachUploads, storeUpload } from '@halal/server/features/uploads/service';
import type { Context } from '@halal/server/infrastructure/context';
import sharp from 'sharp';
import type { DemoAccounts } from './accounts.ts';
import { drawIllustration } from './photos/illustration.ts';
import { ILLUSTRATIONS, type PhotoTheme } from './photos/themes.ts';

/** Returns the photo in DEMO_PHOTO_DIRECTORY whose file name starts with `theme`, or else the theme's illustration. */
async function loadImage(theme: PhotoTheme): Promise<Buffer> {
  const directory = process.env.DEMO_PHOTO_DIRECTORY;
  if (directory) {
    const fileName = (await readdir(directory)).find((name) => name.startsWith(theme));
    if (fileName) return readFile(path.join(directory, fileName));
  }
  return sharp(Buffer.from(drawIllustration(ILLUSTRATIONS[theme])))
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Stores an attached upload of `userId`, for one record, and returns its path. */
export async function createDemoPhoto(
  context: Context,
  accounts: DemoAccounts,
  theme: PhotoTheme,
  userId = accounts.admin.id,
): Promise<string> {
  const photoPath = await storeUpload(context, { userId, purpose: 'photo', content: await loadImage(theme) });
  await attachUploads(context.database, userId, [photoPath]);
  return photoPath;
}

/** Returns the path of the image that all records of a theme share. */
export type SharedPhotoLoader = (theme: PhotoTheme) => Promise<string>;

/**
 * Stores each theme's image once. The files have no row in `uploads`, so removing one from a business never hands
 * it to the purge job, and the other businesses keep it.
 */
export function createSharedPhotoLoader({ fileStorage }: Context): SharedPhotoLoader {
  const pathsByTheme = new Map<PhotoTheme, Promise<string>>();

  async function storePhoto(theme: PhotoTheme): Promise<string> {
    const photoPath = `/uploads/photos/${randomUUID()}.jpg`;
    const { image, thumbnail } = await encodeImage(await loadImage(theme));
    await fileStorage.writeFile(photoPath, image);
    await fileStorage.writeFile(getThumbnailPath(photoPath), thumbnail);
    return photoPath;
  }

  return (theme) => {
    const photoPath = pathsByTheme.get(theme) ?? storePhoto(theme);
    pathsByTheme.set(theme, photoPath);
    return photoPath;
  };
}
