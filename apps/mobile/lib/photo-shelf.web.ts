import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';

import type { PhotoShelf } from './photo-cache-rules';

// The Cache API would be simpler, but a factory's own network may serve plain HTTP, where it is missing.
const store = createStore('factory-ops-photos', 'photos');

export const photoShelf: PhotoShelf = {
  async open(key) {
    const file = await get<File>(key, store);
    if (!file) return undefined;
    const uri = URL.createObjectURL(file);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },
  // Whatever the bytes are, under an image type a browser never runs them as a page.
  put: (key, bytes) => set(key, new File([bytes], key, { type: 'image/jpeg' }), store),
  list: async () =>
    (await entries<string, File>(store)).map(([key, file]) => ({
      key,
      sizeBytes: file.size,
      keptAt: file.lastModified,
    })),
  remove: (keys) => delMany(keys, store),
  clear: () => clear(store),
};
