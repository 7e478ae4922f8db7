import { cachedPhoto, clearPhotoCache } from './photo-cache';

const mockKept = new Map();
jest.mock('./photo-shelf', () => {
  let clock = 0;
  return {
    photoShelf: {
      open: async (key) => (mockKept.has(key) ? { uri: key } : undefined),
      put: async (key, bytes) => mockKept.set(key, { key, sizeBytes: bytes.byteLength, keptAt: ++clock }),
      list: async () => [...mockKept.values()],
      remove: async (keys) => keys.forEach((key) => mockKept.delete(key)),
      clear: async () => mockKept.clear(),
    },
  };
});

const megabytes = (count) => jest.fn(async () => new ArrayBuffer(count * 1e6));
beforeEach(clearPhotoCache);

test('a photo is downloaded once, and then shows with no connection', async () => {
  const download = megabytes(1);
  await Promise.all([cachedPhoto('a', download), cachedPhoto('a', download)]);
  expect(download).toHaveBeenCalledTimes(1);
  expect(await cachedPhoto('a', () => Promise.reject(new Error('offline')))).toEqual({ uri: 'a' });
});

test('the oldest photos make room', async () => {
  for (const key of 'abcdefgh') await cachedPhoto(key, megabytes(10));
  expect([...mockKept.keys()].join('')).toBe('cdefgh');
});

test('a download that ends after sign-out is not kept', async () => {
  await cachedPhoto('a', megabytes(1));
  await cachedPhoto('b', () => clearPhotoCache().then(megabytes(1)));
  expect(mockKept.size).toBe(0);
});
