import { MAX_UPLOAD_PIXELS } from '@halal/contracts/uploads';
import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../../infrastructure/http-errors.ts';

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);
/** The type and major brand of the first box of a HEIC file, after its 4-byte length. */
const HEIC_SIGNATURE_PATTERN = /^ftyp(heic|heix|mif1)/;
const MAX_IMAGE_EDGE_PIXELS = 2000;
const MAX_THUMBNAIL_EDGE_PIXELS = 640;

// No image is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

export interface EncodedImage {
  image: Buffer;
  thumbnail: Buffer;
}

function rejectUndecodableImage(cause: unknown): never {
  throw new HttpError(415, 'unsupported_file', 'file is not a readable JPEG, PNG or WebP image', { cause });
}

/** Applies the orientation tag. Sharp writes no metadata, so GPS tags are dropped. */
function encodeJpeg(content: Buffer, maxEdgePixels: number): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

async function readMetadata(content: Buffer): Promise<Metadata> {
  return await sharp(content, { limitInputPixels: false }).metadata();
}

export async function encodeImage(content: Buffer): Promise<EncodedImage> {
  // Sharp's build has no HEIC decoder, and its error would not name the format.
  if (HEIC_SIGNATURE_PATTERN.test(content.toString('latin1', 4, 12))) {
    throw new HttpError(415, 'unsupported_file', 'file has format HEIC; expected JPEG, PNG or WebP');
  }
  const { format, width, height } = await readMetadata(content).catch(rejectUndecodableImage);
  if (!ACCEPTED_FORMATS.has(format)) {
    throw new HttpError(415, 'unsupported_file', `file has format ${format}; expected JPEG, PNG or WebP`);
  }
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new HttpError(
      413,
      'image_too_large',
      `file has ${width}x${height} pixels; the limit is ${MAX_UPLOAD_PIXELS}`,
    );
  }

  const image = await encodeJpeg(content, MAX_IMAGE_EDGE_PIXELS).catch(rejectUndecodableImage);
  return { image, thumbnail: await encodeJpeg(image, MAX_THUMBNAIL_EDGE_PIXELS) };
}
