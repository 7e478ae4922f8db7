import { beyondBudget, type ShownPhoto } from './photo-cache-rules';
import { photoShelf } from './photo-shelf';

const BUDGET_BYTES = 60_000_000;
/** Listing the shelf is slow, so it is trimmed at the first photo of a run and then after this many bytes. */
const TRIM_EVERY_BYTES = 5_000_000;

let bytesSinceTrim = Infinity;
/** By key, so that two tiles of one photo share a download. */
const downloads = new Map<string, Promise<void>>();
let clearings = 0;

async function keep(key: string, download: () => Promise<ArrayBuffer>): Promise<void> {
  const clearingsAtStart = clearings;
  const bytes = await download();
  // It belongs to someone who has signed out meanwhile.
  if (clearings !== clearingsAtStart) return;
  await photoShelf.put(key, bytes);
  bytesSinceTrim += bytes.byteLength;
  if (bytesSinceTrim < TRIM_EVERY_BYTES) return;
  bytesSinceTrim = 0;
  await photoShelf.remove(beyondBudget(await photoShelf.list(), BUDGET_BYTES));
}

/** A stored file never changes, so a photo on the shelf is shown without asking the server. */
export async function cachedPhoto(
  key: string,
  download: () => Promise<ArrayBuffer>,
): Promise<ShownPhoto | undefined> {
  const kept = await photoShelf.open(key);
  if (kept) return kept;
  if (!downloads.has(key))
    downloads.set(
      key,
      keep(key, download).finally(() => downloads.delete(key)),
    );
  await downloads.get(key);
  return photoShelf.open(key);
}

/** Phones are shared, so the next person must not find these. */
export function clearPhotoCache(): Promise<void> {
  clearings += 1;
  return photoShelf.clear();
}
