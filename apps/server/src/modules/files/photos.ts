import { Refusal } from '@factory-ops/domain/common/refusal';
import { checkPhotoSize } from '@factory-ops/domain/files/rules';
import pLimit from 'p-limit';
import sharp from 'sharp';

export const THUMBNAIL_TYPE = 'image/jpeg';

/** Enough for a scanned A4 page at 300 dpi. */
const STORED = { width: 4096, height: 4096, fit: 'inside', withoutEnlargement: true } as const;
const THUMBNAIL = { width: 640, height: 640, fit: 'inside', withoutEnlargement: true } as const;

// Each photo is read once, so a cache would only hold memory and open files.
sharp.cache(false);

/** Decoding takes far more memory than the file's size, so photos wait their turn. */
const inTurn = pLimit(2);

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
    const { size } = await photo.resize(STORED).toFile(targets.photo).catch(refuseAsDamaged);
    await sharp(targets.photo)
      .resize(THUMBNAIL)
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .toFile(targets.thumbnail);
    return size;
  });
}
