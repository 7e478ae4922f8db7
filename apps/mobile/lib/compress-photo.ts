import { Refusal } from '@factory-ops/domain/common/refusal';
import { checkPhotoSize, fitWithin, type PhotoSize } from '@factory-ops/domain/files/rules';
import type { LocalFile } from '@factory-ops/outbox/entry';
import uuid from 'react-native-uuid';

import type { EncodedPhoto, OpenPhoto } from './open-photo';
import { decodePhoto } from './photo-codec';

const LONG_SIDE = 1600;
const MAX_BYTES = 500_000;
const QUALITY = 0.7;
const QUALITY_WHEN_LARGE = 0.5;
const SHRINK = 0.8;

export interface PickedPhoto extends PhotoSize {
  uri: string;
}

/** Gravel and cloth compress badly. They lose quality first, and only then pixels. */
async function encodeSmall(photo: OpenPhoto, side: number, quality: number): Promise<EncodedPhoto> {
  const encoded = await photo.encode(fitWithin(photo, side), quality);
  if (encoded.sizeBytes < MAX_BYTES) return encoded;
  encoded.discard();
  return encodeSmall(photo, quality === QUALITY ? side : side * SHRINK, QUALITY_WHEN_LARGE);
}

/** An upright JPEG of at most 1600 px and under 500 KB, with no metadata. */
export async function compressPhoto(picked: PickedPhoto): Promise<LocalFile> {
  checkPhotoSize(picked);
  const photo = await decodePhoto(picked.uri).catch(() => {
    throw new Refusal('photo_damaged');
  });
  const { uri, sizeBytes } = await encodeSmall(photo, LONG_SIDE, QUALITY).finally(photo.close);
  return { id: uuid.v4(), uri, name: 'photo.jpg', mime: 'image/jpeg', sizeBytes };
}
