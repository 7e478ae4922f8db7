import { isPhoto } from '@factory-ops/domain/files/rules';

export function thumbnailKeyOf(storeKey: string): string {
  return `${storeKey}.thumbnail`;
}

/** Everything that the store holds for a file. */
export function storeKeysOf({ storeKey, mime }: { storeKey: string; mime: string }): string[] {
  return isPhoto(mime) ? [storeKey, thumbnailKeyOf(storeKey)] : [storeKey];
}
