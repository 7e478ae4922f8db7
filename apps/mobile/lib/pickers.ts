import { Refusal } from '@factory-ops/domain/common/refusal';
import { MAX_FILE_BYTES } from '@factory-ops/domain/files/rules';
import type { LocalFile } from '@factory-ops/outbox/entry';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import uuid from 'react-native-uuid';

import type { PickedPhoto } from './compress-photo';

/** Gives none when cancelled. A browser ignores `limit`, so the caller counts too. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).catch(() => {
    // The picker rejects what it cannot read as an image.
    throw new Refusal('not_a_photo');
  });
  return assets ?? [];
}

/** Gives nothing when cancelled, and throws a Refusal for an empty file or one above 25 MB. */
export async function pickFile(types: string[] = ['*/*']): Promise<LocalFile | undefined> {
  const picked = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!picked) return undefined;
  // Some Android providers give no size. The server then holds the limit.
  const { uri, name, mimeType, size } = picked;
  if (size === 0) throw new Refusal('file_empty');
  if (size !== undefined && size > MAX_FILE_BYTES) throw new Refusal('file_too_large');
  return { id: uuid.v4(), uri, name, mime: mimeType || 'application/octet-stream', sizeBytes: size ?? 0 };
}
