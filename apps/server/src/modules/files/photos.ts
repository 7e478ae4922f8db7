import { Refusal } from '@factory-ops/domain/common/refusal';
import { checkPhotoSize } from '@factory-ops/domain/files/rules';
import pLimit from 'p-limit';
import sharp from 'sharp';

export const THUMBNAIL_TYPE = 'image/jpeg';

/** Enough to read a scanned A4 page. */
const STORED = { width: 2000, height: 2000, fit: 'inside', withoutEnlargement: true } as const;
const THUMBNAIL = { width: 640, height: 640, fit: 'inside', withoutEnlargement: true } as const;

// Each photo is read once, so a cache would only hold memory and open files.
sharp.cache(false);

/** Decoding takes far more memory than the file's size, so photos wait their turn. */
const inTurn = pLimit(1);

function refuseAsDamaged(error: Error): never {
  // libvips reports a full disk as a failed write, which is no fault of the photo.
  if (/write error|unable to write|no space/i.test(error.message)) throw error;
  throw new Refusal('photo_damaged', { field: 'file' });
}

/** Writes an upright copy that holds nothing but pixels, in the same format, and its thumbnail. Gives the copy's size. */
export async function cleanPhoto(
  source: string,
  targets: { photo: string; thumbnail: string },
): Promise<number> {
  // The size is checked here rather than by sharp, so that it gets a refusal of its own.
  const photo = sharp(source, { autoOrient: true, limitInputPixels: false });
  checkPhotoSize(await photo.metadata().catch(refuseAsDamaged));
  return inTurn(async () => {
    // Optimised coding holds the whole image in memory. Without `force`, a PNG stays a PNG.
    const { size } = await photo
      .resize(STORED)
      .jpeg({ optimiseCoding: false, force: false })
      .toFile(targets.photo)
      .catch(refuseAsDamaged);
    await sharp(targets.photo)
      .resize(THUMBNAIL)
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .toFile(targets.thumbnail);
    return size;
  });
}
