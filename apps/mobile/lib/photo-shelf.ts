import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoShelf } from './photo-cache-rules';

const folder = (): Directory => new Directory(Paths.cache, 'photos');

export const photoShelf: PhotoShelf = {
  async open(key) {
    const file = new File(folder(), key);
    return file.exists ? { uri: file.uri, close: () => undefined } : undefined;
  },
  async put(key, bytes) {
    folder().create({ idempotent: true });
    // Named last, so that a full disk or a killed app leaves no half photo under the key.
    const partial = new File(folder(), `${key}.partial`);
    partial.create({ overwrite: true });
    partial.write(new Uint8Array(bytes));
    partial.rename(key);
  },
  async list() {
    return folder()
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ key: file.name, sizeBytes: file.size, keptAt: file.lastModified ?? 0 }));
  },
  async remove(keys) {
    for (const key of keys) new File(folder(), key).delete();
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
