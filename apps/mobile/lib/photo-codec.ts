import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { OpenPhoto } from './open-photo';

export async function decodePhoto(uri: string): Promise<OpenPhoto> {
  // The size is read after loading, which is when both platforms apply the camera's orientation.
  const loading = ImageManipulator.manipulate(uri);
  const upright = await loading.renderAsync().finally(() => loading.release());
  return {
    width: upright.width,
    height: upright.height,
    async encode(size, quality) {
      const resizing = ImageManipulator.manipulate(upright).resize(size);
      const resized = await resizing.renderAsync().finally(() => resizing.release());
      const saved = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => resized.release());
      const file = new File(saved.uri);
      return { uri: file.uri, sizeBytes: file.size, discard: () => file.delete() };
    },
    close: () => upright.release(),
  };
}
