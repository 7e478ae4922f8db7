import { Refusal } from '../common/refusal';

export const MAX_FILE_BYTES = 26_214_400;
const MAX_FILE_NAME_LENGTH = 150;

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** The server strips such a file of its metadata and gives it a thumbnail. */
export function isPhoto(mime: string): boolean {
  return PHOTO_TYPES.includes(mime);
}

// Control characters, half surrogate pairs, what file systems forbid, and the marks that turn text around to fake an extension.
const UNSAFE_IN_A_NAME = /[\p{Cc}\p{Cs}/\\:*?"<>|\u202A-\u202E\u2066-\u2069]/gu;

/** A name that any device can save a file under, in any script. A long one loses its start, so that its extension stays. */
export function storedFileName(name: string): string {
  const kept = [...name.replace(UNSAFE_IN_A_NAME, '_')].slice(-MAX_FILE_NAME_LENGTH).join('');
  return kept.replace(/^[\s.]+/, '').trimEnd() || 'file';
}

export interface PhotoSize {
  width: number;
  height: number;
}

/** The same shape with no side above `longSide`. It is never enlarged. */
export function fitWithin({ width, height }: PhotoSize, longSide: number): PhotoSize {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

const MAX_MEGAPIXELS = 110;
/** A long thin image costs as much to decode as a large one. */
const MAX_PHOTO_SIDE = 20_000;

/** Refuses an image that no camera took, before it is decoded. */
export function checkPhotoSize({ width, height }: PhotoSize): void {
  if (width * height > MAX_MEGAPIXELS * 1e6 || Math.max(width, height) > MAX_PHOTO_SIDE)
    throw new Refusal('photo_too_large', { field: 'file', params: { megapixels: MAX_MEGAPIXELS } });
}
