export interface ShownPhoto {
  uri: string;
  /** Call it once the photo has left the screen. */
  close(): void;
}

export interface KeptPhoto {
  key: string;
  sizeBytes: number;
  keptAt: number;
}

/** Where a device keeps the photos that it has shown. */
export interface PhotoShelf {
  open(key: string): Promise<ShownPhoto | undefined>;
  put(key: string, bytes: ArrayBuffer): Promise<void>;
  list(): Promise<KeptPhoto[]>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** The keys of the oldest photos, without which the rest fit in `budgetBytes`. */
export function beyondBudget(photos: KeptPhoto[], budgetBytes: number): string[] {
  let total = 0;
  return [...photos]
    .sort((one, other) => other.keptAt - one.keptAt)
    .filter(({ sizeBytes }) => (total += sizeBytes) > budgetBytes)
    .map(({ key }) => key);
}
