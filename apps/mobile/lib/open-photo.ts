import type { PhotoSize } from '@factory-ops/domain/files/rules';

/** A decoded photo, turned upright. */
export interface OpenPhoto extends PhotoSize {
  /** Makes a JPEG of the pixels alone. `quality` runs from 0 to 1. */
  encode(size: PhotoSize, quality: number): Promise<EncodedPhoto>;
  close(): void;
}

export interface EncodedPhoto {
  uri: string;
  sizeBytes: number;
  discard(): void;
}
